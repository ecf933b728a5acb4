paths:
  /entries:
    get:
      operationId: listEntries
      summary: Lists a home's entries, newest first
      parameters:
        - $ref: ./common.yaml#/parameters/HomeId
        - name: type
          in: query
          schema: { $ref: "#/schemas/EntryType" }
        - name: systemId
          in: query
          schema: { $ref: "./common.yaml#/schemas/Id" }
        - name: cursor
          in: query
          schema: { $ref: "./common.yaml#/schemas/Id" }
        - name: limit
          in: query
          schema:
            type: integer
            minimum: 1
            maximum: 500
            default: 50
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
                    items: { $ref: "#/schemas/Entry" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createEntry
      summary: Adds an entry
      description: >-
        An annotation is a note with a parentEntryId. 400 future_date; 404 not_found,
        system_not_found, photo_not_found; 409 entry_limit_reached.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/schemas/EntryFields"
                - type: object
                  required: [id, homeId, type, date, description]
                  properties:
                    id: { $ref: "./common.yaml#/schemas/Id" }
                    homeId: { $ref: "./common.yaml#/schemas/Id" }
                    parentEntryId: { $ref: "./common.yaml#/schemas/NullableId" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Entry" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /entries/{id}:
    get:
      operationId: getEntry
      summary: Returns an entry, deleted or not
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Entry" }
        default: { $ref: "./common.yaml#/responses/Error" }
    patch:
      operationId: updateEntry
      summary: Changes the given fields
      description: >-
        403 entry_read_only; 409 version_conflict or entry_deleted, each with the stored entry
        as details.entry.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/schemas/EntryFields"
                - type: object
                  required: [version]
                  properties:
                    version:
                      type: integer
                      minimum: 1
                      maximum: 2147483647
                    mutationId:
                      $ref: ./common.yaml#/schemas/Id
                      description: Makes a retry of this request succeed
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Entry" }
        default: { $ref: "./common.yaml#/responses/Error" }
    delete:
      operationId: deleteEntry
      summary: Soft-deletes an entry and increments its version
      description: 403 entry_read_only.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Entry" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /entries/{id}/restore:
    post:
      operationId: restoreEntry
      summary: Undoes a deletion and increments the version
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Entry" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  EntryType:
    type: string
    enum: [repair, receipt, appliance, inspection, note, pro_job, public_record]
  EntryFields:
    type: object
    properties:
      type:
        type: string
        enum: [repair, receipt, appliance, inspection, note]
      date:
        $ref: ./common.yaml#/schemas/Date
      description: { $ref: "./common.yaml#/schemas/Text" }
      vendor: { $ref: "./common.yaml#/schemas/NullableName" }
      costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      photoIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
        maxItems: 10
        uniqueItems: true
      capturedOn:
        $ref: ./common.yaml#/schemas/Date
        description: The device's local date when the change was made
  Entry:
    type: object
    additionalProperties: false
    required:
      [
        id,
        homeId,
        systemId,
        parentEntryId,
        type,
        date,
        costCents,
        quotedCents,
        description,
        vendor,
        photoIds,
        source,
        winDate,
        version,
        hash,
        eventSequence,
        changeSequence,
        createdAt,
        updatedAt,
        deletedAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      parentEntryId: { $ref: "./common.yaml#/schemas/NullableId" }
      type: { $ref: "#/schemas/EntryType" }
      date: { $ref: "./common.yaml#/schemas/Date" }
      costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      quotedCents:
        $ref: ./common.yaml#/schemas/NullableCents
      description:
        type: string
      vendor:
        type: [string, "null"]
      photoIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
      source:
        type: string
        enum: [owner, pro, public]
      winDate:
        $ref: ./common.yaml#/schemas/NullableDate
        description: capturedOn, if the entry qualified for the streak when created
      version:
        type: integer
      hash:
        type: string
      eventSequence:
        type: integer
      changeSequence:
        type: integer
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
      updatedAt: { $ref: "./common.yaml#/schemas/Timestamp" }
      deletedAt: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
