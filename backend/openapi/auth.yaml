paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and mails a verification code
      description: 409 email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: "./common.yaml#/schemas/EmailInput" }
                password: { $ref: "#/schemas/NewPassword" }
                role: { $ref: "#/schemas/Role" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Session" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /auth/login:
    post:
      operationId: logIn
      summary: Signs in with a password
      description: 401 wrong_credentials.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { $ref: "./common.yaml#/schemas/EmailInput" }
                password: { $ref: "#/schemas/Password" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Session" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /auth/code/request:
    post:
      operationId: requestCode
      summary: Mails a 6-digit code that is valid for 10 minutes
      description: >-
        The reply is the same whether or not the address has an account. The code serves every
        operation that takes one.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { $ref: "./common.yaml#/schemas/EmailInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [expiresInSeconds]
                properties:
                  expiresInSeconds:
                    type: integer
        default: { $ref: "./common.yaml#/responses/Error" }
  /auth/code/verify:
    post:
      operationId: logInWithCode
      summary: Signs in with a mailed code, creating the account if there is none
      description: 401 wrong_code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { $ref: "./common.yaml#/schemas/EmailInput" }
                code: { $ref: "#/schemas/EmailCode" }
                role: { $ref: "#/schemas/Role" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Session" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /auth/password/reset:
    post:
      operationId: resetPassword
      summary: Sets a password with a mailed code and revokes all other tokens
      description: 401 wrong_code; 404 account_not_found, only after a right code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code, password]
              properties:
                email: { $ref: "./common.yaml#/schemas/EmailInput" }
                code: { $ref: "#/schemas/EmailCode" }
                password: { $ref: "#/schemas/NewPassword" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Session" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the caller's token
      responses:
        "204":
          description: Done
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  Role:
    type: string
    enum: [owner, pro]
  Password:
    type: string
    maxLength: 200
  NewPassword:
    type: string
    minLength: 8
    maxLength: 200
  EmailCode:
    type: string
    description: Spaces and hyphens are ignored
    maxLength: 20
  Session:
    type: object
    additionalProperties: false
    required: [token, user]
    properties:
      token:
        type: string
      user: { $ref: "./account.yaml#/schemas/User" }
      wasPasswordRevoked:
        type: boolean
        description: >-
          True when this code sign-in first verified the address and so revoked the earlier
          password
