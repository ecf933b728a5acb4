paths:
  /addresses:
    get:
      operationId: listAddressSuggestions
      summary: Suggests imported addresses for text as it is typed
      description: >-
        Matches the house number and the start of the street name, or else a street name with a
        typing error. Text without a house number has no suggestions. 429 rate_limited.
      security: []
      parameters:
        - name: query
          in: query
          required: true
          allowEmptyValue: true
          allowReserved: true
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: At most 8 addresses, best first
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/schemas/AddressSuggestion" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /lookup:
    get:
      operationId: lookUpAddress
      summary: Returns the public record of exactly this address
      description: A similar or ambiguous address is never substituted. 429 rate_limited.
      security: []
      parameters:
        - name: address
          in: query
          required: true
          allowReserved: true
          schema:
            type: string
            minLength: 1
            maxLength: 200
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/PublicRecord" }
        "404":
          description: No single public record matches
          content:
            application/json:
              schema: { $ref: "#/schemas/AddressNotFound" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  AddressSuggestion:
    type: object
    additionalProperties: false
    required: [address, street, locality, isSample]
    properties:
      address:
        type: string
        description: The text to pass to GET /lookup
        examples: ["418 Alder Street, Portland, OR 97214"]
      street:
        type: string
        examples: ["418 Alder Street"]
      locality:
        type: string
        examples: ["Portland, OR 97214"]
      isSample:
        type: boolean
        description: True for a fictional home
  PublicRecord:
    type: object
    description: A fact that the source does not publish is null
    additionalProperties: false
    required: [address, yearBuilt, sqft, beds, baths, heating, roofYear, lat, lng, source]
    properties:
      address:
        type: string
        description: The text to pass to POST /homes
      yearBuilt: { $ref: "./common.yaml#/schemas/NullableYear" }
      sqft: { $ref: "./homes.yaml#/schemas/Sqft" }
      beds: { $ref: "./homes.yaml#/schemas/Beds" }
      baths: { $ref: "./homes.yaml#/schemas/Baths" }
      heating: { $ref: "./homes.yaml#/schemas/Heating" }
      roofYear: { $ref: "./common.yaml#/schemas/NullableYear" }
      lat:
        type: number
      lng:
        type: number
      source:
        type: object
        additionalProperties: false
        required: [name, isSample]
        properties:
          name:
            type: string
          isSample:
            type: boolean
  AddressNotFound:
    type: object
    additionalProperties: false
    required: [code, message, fieldErrors, details]
    properties:
      code:
        type: string
        enum: [address_not_found]
      message:
        type: string
      fieldErrors:
        type: object
        additionalProperties:
          type: string
      details:
        type: object
        additionalProperties: false
        required: [locatedAddress, suggestions]
        properties:
          locatedAddress:
            type: [string, "null"]
            description: >-
              The tidied address when POST /homes accepts it for manual entry. Null when POST /homes
              would answer address_incomplete, because the text lacks a house number, a street, or a
              ZIP or a city and state that agree.
          suggestions:
            type: array
            description: Similar addresses that have a public record
            items: { $ref: "#/schemas/AddressSuggestion" }
