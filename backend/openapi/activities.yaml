paths:
  /activities:
    get:
      operationId: listActivities
      summary: Lists what happened to the caller's requests and transfers, newest first
      parameters:
        - name: cursor
          in: query
          schema: { $ref: "#/schemas/ActivityId" }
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
                    items: { $ref: "#/schemas/Activity" }
                  nextCursor: { type: [string, "null"] }
        default: { $ref: "./common.yaml#/responses/Error" }
  /activities/summary:
    get:
      operationId: getActivitySummary
      summary: Counts the caller's unread activities
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ActivitySummary" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /activities/read:
    post:
      operationId: markActivitiesRead
      summary: Marks the activities up to throughId as read
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [throughId]
              properties:
                throughId: { $ref: "#/schemas/ActivityId" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ActivitySummary" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  ActivityId:
    type: integer
    minimum: 1
    maximum: 9007199254740991
  ActivitySummary:
    type: object
    additionalProperties: false
    required: [unreadCount, latestId]
    properties:
      unreadCount: { type: integer }
      latestId: { type: [integer, "null"] }
  Activity:
    type: object
    additionalProperties: false
    required: [id, kind, requestId, transferId, details, isRead, createdAt]
    properties:
      id: { $ref: "#/schemas/ActivityId" }
      kind:
        type: string
        description: A key of requestMail, or transfer_<event>_<side> for a key of transferMail
      requestId: { $ref: "./common.yaml#/schemas/NullableId" }
      transferId: { $ref: "./common.yaml#/schemas/NullableId" }
      details:
        type: object
        additionalProperties: false
        properties:
          title: { type: string }
          businessName: { type: string }
          amountCents: { $ref: "./common.yaml#/schemas/Cents" }
          homeId: { $ref: "./common.yaml#/schemas/Id" }
          address: { type: string }
          closingDate: { $ref: "./common.yaml#/schemas/Date" }
      isRead: { type: boolean }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
