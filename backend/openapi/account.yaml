paths:
  /me:
    get:
      operationId: getMe
      summary: Returns the caller and extends the token
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/User" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /me/email:
    put:
      operationId: changeEmail
      summary: Changes the address and mails it a verification code
      description: >-
        A verified address needs the password or a code mailed to it. 409 email_taken; 403
        wrong_password or wrong_confirmation_code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: "./common.yaml#/schemas/EmailInput" }
                password: { $ref: "./auth.yaml#/schemas/Password" }
                code: { $ref: "./auth.yaml#/schemas/EmailCode" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/User" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /me/email/verification:
    post:
      operationId: verifyEmail
      summary: Verifies the pending address, or else the current one, and keeps the password
      description: 403 wrong_confirmation_code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code: { $ref: "./auth.yaml#/schemas/EmailCode" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/User" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /me/password:
    put:
      operationId: changePassword
      summary: Sets the password and revokes all other tokens
      description: >-
        An account that has a password needs it or a mailed code. 403 wrong_password or
        wrong_confirmation_code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [newPassword]
              properties:
                newPassword: { $ref: "./auth.yaml#/schemas/NewPassword" }
                password: { $ref: "./auth.yaml#/schemas/Password" }
                code: { $ref: "./auth.yaml#/schemas/EmailCode" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/User" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Erases the account, its homes and their photos
      description: >-
        Needs the password or a mailed code. 409 transfer_accepted; 403 wrong_password or
        wrong_confirmation_code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                password: { $ref: "./auth.yaml#/schemas/Password" }
                code: { $ref: "./auth.yaml#/schemas/EmailCode" }
      responses:
        "204":
          description: Done
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  User:
    type: object
    additionalProperties: false
    required:
      [
        id,
        email,
        isEmailVerified,
        pendingEmail,
        hasPassword,
        role,
        plan,
        planRenewsAt,
        plusExpiresAt,
        freeDiagnosesUsed,
        diagnosisCredits,
        billingAccountId,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      email:
        type: string
      isEmailVerified:
        type: boolean
      pendingEmail:
        description: Replaces a verified address once it is verified too
        type: [string, "null"]
      hasPassword:
        type: boolean
      role: { $ref: "./auth.yaml#/schemas/Role" }
      plan:
        type: string
        enum: [free, plus]
      planRenewsAt: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
      plusExpiresAt: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
      freeDiagnosesUsed:
        type: integer
      diagnosisCredits:
        type: integer
      billingAccountId: { $ref: "./common.yaml#/schemas/Id" }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
