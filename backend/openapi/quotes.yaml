paths:
  /quotes:
    get:
      operationId: listQuotes
      summary: Lists the quotes of a request, cheapest first
      description: The owner gets every quote, and a pro only their own.
      parameters:
        - name: requestId
          in: query
          required: true
          schema: { $ref: "./common.yaml#/schemas/Id" }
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
                    items: { $ref: "#/schemas/Quote" }
                  nextCursor: { type: "null" }
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createQuote
      summary: Quotes on a request
      description: >-
        400 quote_date_past; 409 quote_already_accepted, request_cancelled, request_declined,
        quote_exists.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/schemas/QuoteTerms"
                - type: object
                  required: [id, requestId, amountCents, earliestDate]
                  properties:
                    id: { $ref: "./common.yaml#/schemas/Id" }
                    requestId: { $ref: "./common.yaml#/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Quote" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /quotes/{id}:
    patch:
      operationId: reviseQuote
      summary: Changes the given terms and increments the version
      description: >-
        400 quote_date_past; 409 quote_already_accepted, request_cancelled.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/schemas/QuoteTerms" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Quote" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /quotes/{id}/accept:
    post:
      operationId: acceptQuote
      summary: Accepts one version of a quote and declines the other quotes
      description: >-
        409 quote_revised, quote_already_accepted, request_cancelled.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [version]
              properties:
                version: { type: integer, minimum: 1 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "./requests.yaml#/schemas/ProRequest" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  QuoteTerms:
    type: object
    properties:
      amountCents: { type: integer, minimum: 1, maximum: 1000000000 }
      earliestDate: { $ref: "./common.yaml#/schemas/Date" }
      message: { $ref: "./common.yaml#/schemas/Text" }
  Quote:
    type: object
    additionalProperties: false
    required: [id, requestId, proId, amountCents, earliestDate, message, status, version]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      requestId: { $ref: "./common.yaml#/schemas/Id" }
      proId: { $ref: "./common.yaml#/schemas/Id" }
      amountCents: { $ref: "./common.yaml#/schemas/Cents" }
      earliestDate: { $ref: "./common.yaml#/schemas/Date" }
      message: { type: string }
      status:
        type: string
        enum: [sent, accepted, declined]
      version: { type: integer }
