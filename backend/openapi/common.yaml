parameters:
  Id:
    name: id
    in: path
    required: true
    schema: { $ref: "#/schemas/Id" }
  HomeId:
    name: homeId
    in: query
    required: true
    schema: { $ref: "#/schemas/Id" }
responses:
  Error:
    description: A failure, named by its code
    content:
      application/json:
        schema: { $ref: "#/schemas/Error" }
schemas:
  Id:
    type: string
    description: A lower-case UUID
    format: uuid
    pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
  NullableId:
    type: [string, "null"]
    format: uuid
    pattern: ^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$
  Date:
    type: string
    description: A calendar date with no time zone, from 1900
    format: date
    pattern: ^(19|2[0-9])[0-9]{2}-
  NullableDate:
    type: [string, "null"]
    format: date
    pattern: ^(19|2[0-9])[0-9]{2}-
  Timestamp:
    type: string
    format: date-time
  NullableTimestamp:
    type: [string, "null"]
    format: date-time
  Cents:
    type: integer
    minimum: 0
    maximum: 1000000000
  NullableCents:
    type: [integer, "null"]
    minimum: 0
    maximum: 1000000000
  NullableYear:
    type: [integer, "null"]
    minimum: 1600
    maximum: 2999
  Text:
    type: string
    maxLength: 4000
  Name:
    type: string
    maxLength: 200
    pattern: \S
  NullableName:
    type: [string, "null"]
    maxLength: 200
  EmailInput:
    type: string
    description: Trimmed and compared without case
    maxLength: 254
  Error:
    type: object
    additionalProperties: false
    required: [code, message, fieldErrors]
    properties:
      code:
        type: string
      message:
        type: string
      fieldErrors:
        type: object
        additionalProperties:
          type: string
      details:
        type: object
        additionalProperties: true
