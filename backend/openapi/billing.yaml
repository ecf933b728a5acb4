paths:
  /billing/verify:
    post:
      operationId: verifyReceipt
      summary: Verifies a store receipt and grants its product once, to one account
      description: >-
        A repeat by the same account grants nothing more. 400 receipt_invalid; 409
        receipt_claimed, store_not_configured; 503 store_unavailable.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/schemas/StoreReceipt" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [state, user]
                properties:
                  state:
                    type: string
                    enum: [pending, purchased, inactive, voided]
                  user: { $ref: "./account.yaml#/schemas/User" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /billing/apple/notifications:
    post:
      operationId: receiveAppleNotification
      summary: Receives an App Store Server Notification V2, authenticated by its signature
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [signedPayload]
              properties:
                signedPayload:
                  type: string
      responses:
        "204":
          description: Done
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  StoreReceipt:
    type: object
    description: Store apple takes signedTransaction; google takes productId and purchaseToken.
    required: [store]
    properties:
      store: { $ref: "./common.yaml#/schemas/Name" }
      signedTransaction:
        type: string
      productId: { $ref: "./common.yaml#/schemas/Name" }
      purchaseToken:
        type: string
        maxLength: 2000
