paths:
  /readings/receipt:
    post:
      operationId: readReceipt
      summary: Reads the total, date and vendor from a photo of a receipt, storing nothing
      description: >-
        A field that is not legible is null. 400 photo_not_jpeg, reading_invalid_photo;
        429 rate_limited; 503 reading_busy, reading_timeout.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/schemas/ReadingInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ReceiptReading" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /readings/label:
    post:
      operationId: readLabel
      summary: Reads an appliance's rating plate from a photo, storing nothing
      description: Null fields and errors are as for readReceipt.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: "#/schemas/ReadingInput" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/LabelReading" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  ReadingInput:
    type: object
    required: [file]
    properties:
      file:
        type: string
        format: binary
  ReceiptReading:
    type: object
    additionalProperties: false
    required: [totalCents, otherAmountsCents, date, vendor]
    properties:
      totalCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      otherAmountsCents:
        type: array
        description: The next most likely totals, best first
        items: { $ref: "./common.yaml#/schemas/Cents" }
      date: { $ref: "./common.yaml#/schemas/NullableDate" }
      vendor: { $ref: "./common.yaml#/schemas/NullableName" }
  LabelReading:
    type: object
    additionalProperties: false
    required: [brand, model, serialNumber, manufactureYear, manufactureMonth]
    properties:
      brand: { $ref: "./common.yaml#/schemas/NullableName" }
      model: { $ref: "./common.yaml#/schemas/NullableName" }
      serialNumber: { $ref: "./common.yaml#/schemas/NullableName" }
      manufactureYear: { $ref: "./common.yaml#/schemas/NullableYear" }
      manufactureMonth:
        type: [integer, "null"]
        minimum: 1
        maximum: 12
