paths:
  /homes:
    get:
      operationId: listHomes
      summary: Lists the caller's homes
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
                    items: { $ref: "#/schemas/Home" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createHome
      summary: Creates a home from an onboarding draft
      description: >-
        An omitted fact comes from the public record. Without systems, the five major ones are
        created. If the caller already holds the address, that home is returned, with its own
        id. 400 address_incomplete; 403 owner_role_required, email_not_verified; 409
        address_claimed, home_limit_reached.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, address]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                address:
                  type: string
                  minLength: 1
                  maxLength: 200
                yearBuilt: { $ref: "./common.yaml#/schemas/NullableYear" }
                sqft: { $ref: "#/schemas/Sqft" }
                beds: { $ref: "#/schemas/Beds" }
                baths: { $ref: "#/schemas/Baths" }
                heating: { $ref: "#/schemas/Heating" }
                roofYear: { $ref: "./common.yaml#/schemas/NullableYear" }
                hvacYear: { $ref: "./common.yaml#/schemas/NullableYear" }
                systems:
                  type: array
                  items: { $ref: "./systems.yaml#/schemas/SystemDraft" }
                  maxItems: 50
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Home" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /homes/claims:
    post:
      operationId: claimAddress
      summary: Mails the holder of an address a request to transfer its record to the caller
      description: 403 email_not_verified; 404 not_found when nobody else holds the address.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [address]
              properties:
                address:
                  type: string
                  minLength: 1
                  maxLength: 200
      responses:
        "204":
          description: Done
        default: { $ref: "./common.yaml#/responses/Error" }
  /homes/{id}:
    get:
      operationId: getHome
      summary: Returns a home with its current score
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Home" }
        default: { $ref: "./common.yaml#/responses/Error" }
    patch:
      operationId: updateHome
      summary: Changes the given facts
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                yearBuilt: { $ref: "./common.yaml#/schemas/NullableYear" }
                sqft: { $ref: "#/schemas/Sqft" }
                beds: { $ref: "#/schemas/Beds" }
                baths: { $ref: "#/schemas/Baths" }
                heating: { $ref: "#/schemas/Heating" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Home" }
        default: { $ref: "./common.yaml#/responses/Error" }
    delete:
      operationId: deleteHome
      summary: Erases a home with its record and photos
      description: 409 transfer_accepted.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "204":
          description: Done
        default: { $ref: "./common.yaml#/responses/Error" }
  /homes/{id}/changes:
    get:
      operationId: listChanges
      summary: Returns the rows that changed after a cursor
      parameters:
        - $ref: ./common.yaml#/parameters/Id
        - name: cursor
          in: query
          schema:
            type: string
            maxLength: 200
          description: From the previous reply. Omit it to read the whole record.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ChangePage" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  Sqft:
    type: [integer, "null"]
    minimum: 1
    maximum: 100000
  Beds:
    type: [integer, "null"]
    minimum: 0
    maximum: 99
  Baths:
    type: [number, "null"]
    minimum: 0
    maximum: 99
  Heating:
    type: [string, "null"]
    enum: [forced_air, heat_pump, hot_water, steam, electric, wall_unit, other, null]
  HomeFacts:
    type: object
    description: A home without the values that are computed on read
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        address,
        zip,
        state,
        lat,
        lng,
        timeZone,
        yearBuilt,
        sqft,
        beds,
        baths,
        heating,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      ownerId: { $ref: "./common.yaml#/schemas/Id" }
      address:
        type: string
      zip:
        type: [string, "null"]
      state:
        type: string
      lat:
        type: number
      lng:
        type: number
      timeZone:
        type: string
      yearBuilt: { $ref: "./common.yaml#/schemas/NullableYear" }
      sqft: { $ref: "#/schemas/Sqft" }
      beds: { $ref: "#/schemas/Beds" }
      baths: { $ref: "#/schemas/Baths" }
      heating: { $ref: "#/schemas/Heating" }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
  Home:
    type: object
    additionalProperties: false
    required:
      [
        id,
        ownerId,
        address,
        zip,
        state,
        lat,
        lng,
        timeZone,
        yearBuilt,
        sqft,
        beds,
        baths,
        heating,
        createdAt,
        score,
        streakDays,
        lastWinDate,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      ownerId: { $ref: "./common.yaml#/schemas/Id" }
      address:
        type: string
      zip:
        type: [string, "null"]
      state:
        type: string
      lat:
        type: number
      lng:
        type: number
      timeZone:
        type: string
      yearBuilt: { $ref: "./common.yaml#/schemas/NullableYear" }
      sqft: { $ref: "#/schemas/Sqft" }
      beds: { $ref: "#/schemas/Beds" }
      baths: { $ref: "#/schemas/Baths" }
      heating: { $ref: "#/schemas/Heating" }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
      score:
        type: integer
        minimum: 0
        maximum: 100
      streakDays:
        type: integer
      lastWinDate: { $ref: "./common.yaml#/schemas/NullableDate" }
  ChangePage:
    type: object
    additionalProperties: false
    required: [home, systems, entries, tasks, anchors, dailyScores, cursor, hasMore, isReset]
    properties:
      home:
        oneOf:
          - $ref: "#/schemas/HomeFacts"
          - type: "null"
        description: Null when unchanged
      systems:
        type: array
        items: { $ref: "./systems.yaml#/schemas/System" }
      entries:
        type: array
        items:
          $ref: ./entries.yaml#/schemas/Entry
        description: Deleted entries included
      tasks:
        type: array
        items: { $ref: "./tasks.yaml#/schemas/Task" }
      anchors:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [date, eventCount, isTestLedger]
          properties:
            date: { $ref: "./common.yaml#/schemas/Date" }
            eventCount:
              type: integer
            isTestLedger:
              type: boolean
        description: >-
          Confirmed anchors in which the chain grew. An entry is verified on the first whose
          eventCount exceeds its eventSequence.
      dailyScores:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [date, score]
          properties:
            date: { $ref: "./common.yaml#/schemas/Date" }
            score:
              type: integer
      cursor:
        type: string
      hasMore:
        type: boolean
      isReset:
        type: boolean
        description: The cursor is not in this server's history, so the reply starts from the beginning
