paths:
  /systems:
    get:
      operationId: listSystems
      summary: Lists a home's systems that are not archived
      parameters:
        - $ref: ./common.yaml#/parameters/HomeId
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
                    items: { $ref: "#/schemas/System" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createSystem
      summary: Adds a system
      description: 409 system_limit_reached.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/schemas/SystemDraft"
                - type: object
                  required: [homeId]
                  properties:
                    homeId: { $ref: "./common.yaml#/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/System" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /systems/{id}:
    patch:
      operationId: updateSystem
      summary: Changes the given fields; the last write wins
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/schemas/SystemFields" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/System" }
        default: { $ref: "./common.yaml#/responses/Error" }
    delete:
      operationId: archiveSystem
      summary: Archives a system; its entries stay
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/System" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  SystemKind:
    type: string
    enum: [roof, hvac, water_heater, electrical, plumbing, appliance]
  SystemFields:
    type: object
    properties:
      kind: { $ref: "#/schemas/SystemKind" }
      subtype: { $ref: "./common.yaml#/schemas/NullableName" }
      label: { $ref: "./common.yaml#/schemas/Name" }
      installYear: { $ref: "./common.yaml#/schemas/NullableYear" }
      expectedLifeYears:
        type: integer
        minimum: 1
        maximum: 200
      nextServiceDue: { $ref: "./common.yaml#/schemas/NullableDate" }
      brand: { $ref: "./common.yaml#/schemas/NullableName" }
      model: { $ref: "./common.yaml#/schemas/NullableName" }
      serialNumber: { $ref: "./common.yaml#/schemas/NullableName" }
      warrantyEndsOn: { $ref: "./common.yaml#/schemas/NullableDate" }
      isArchived:
        type: boolean
  SystemDraft:
    allOf:
      - $ref: "#/schemas/SystemFields"
      - type: object
        required: [id, kind, label]
        properties:
          id: { $ref: "./common.yaml#/schemas/Id" }
  System:
    type: object
    additionalProperties: false
    required:
      [
        id,
        homeId,
        kind,
        subtype,
        label,
        installYear,
        expectedLifeYears,
        nextServiceDue,
        brand,
        model,
        serialNumber,
        warrantyEndsOn,
        isArchived,
        health,
        changeSequence,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      kind: { $ref: "#/schemas/SystemKind" }
      subtype: { $ref: "./common.yaml#/schemas/NullableName" }
      label: { $ref: "./common.yaml#/schemas/Name" }
      installYear: { $ref: "./common.yaml#/schemas/NullableYear" }
      expectedLifeYears:
        type: integer
        minimum: 1
        maximum: 200
      nextServiceDue: { $ref: "./common.yaml#/schemas/NullableDate" }
      brand: { $ref: "./common.yaml#/schemas/NullableName" }
      model: { $ref: "./common.yaml#/schemas/NullableName" }
      serialNumber: { $ref: "./common.yaml#/schemas/NullableName" }
      warrantyEndsOn: { $ref: "./common.yaml#/schemas/NullableDate" }
      isArchived:
        type: boolean
      health:
        type: [string, "null"]
        enum: [good, watch, replace_soon, null]
      changeSequence:
        type: integer
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
