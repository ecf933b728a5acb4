paths:
  /transfers:
    get:
      operationId: listTransfers
      summary: Lists the caller's transfers as seller and as buyer, newest first
      description: An offer is listed for its buyer only once that e-mail address is verified.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/schemas/Transfer" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createTransfer
      summary: Offers a home's record to a buyer and invites the buyer by mail
      description: 400 invalid_email, transfer_to_self, closing_date_too_late; 409 transfer_exists.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, homeId, buyerEmail, closingDate]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                homeId: { $ref: "./common.yaml#/schemas/Id" }
                buyerEmail: { $ref: "./common.yaml#/schemas/EmailInput" }
                closingDate: { $ref: "./common.yaml#/schemas/Date" }
      responses:
        "200": { $ref: "#/responses/Transfer" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /transfers/{id}:
    patch:
      operationId: changeClosingDate
      summary: Lets the seller change the closing date
      description: >-
        An accepted transfer completes at once when the new date has arrived.
        400 closing_date_too_late; 403 seller_required; 409 transfer_closed.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [closingDate]
              properties:
                closingDate: { $ref: "./common.yaml#/schemas/Date" }
      responses:
        "200": { $ref: "#/responses/Transfer" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /transfers/{id}/accept:
    post:
      operationId: acceptTransfer
      summary: Lets the buyer accept
      description: >-
        The record moves at once when the closing date has arrived in the home's time zone, and
        otherwise on that date. 403 email_not_verified, owner_role_required, buyer_required;
        409 transfer_closed, home_limit_reached.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200": { $ref: "#/responses/Transfer" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /transfers/{id}/cancel:
    post:
      operationId: cancelTransfer
      summary: Lets either side cancel before completion
      description: 409 transfer_closed.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200": { $ref: "#/responses/Transfer" }
        default: { $ref: "./common.yaml#/responses/Error" }
responses:
  Transfer:
    description: OK
    content:
      application/json:
        schema: { $ref: "#/schemas/Transfer" }
schemas:
  Transfer:
    type: object
    additionalProperties: false
    required:
      [
        id,
        homeId,
        address,
        entryCount,
        side,
        sellerEmail,
        buyerEmail,
        closingDate,
        status,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      address:
        type: string
      entryCount:
        description: Null once the transfer is cancelled or completed
        type: [integer, "null"]
      side:
        description: The caller's side
        type: string
        enum: [seller, buyer]
      sellerEmail:
        description: Null when the seller has deleted the account
        type: [string, "null"]
      buyerEmail:
        type: string
      closingDate: { $ref: "./common.yaml#/schemas/Date" }
      status:
        type: string
        enum: [pending, accepted, cancelled, completed]
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
