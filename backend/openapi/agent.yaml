paths:
  /agent/messages:
    get:
      operationId: listAgentMessages
      summary: Lists the caller's chat about a home, newest first, on any plan
      parameters:
        - $ref: ./common.yaml#/parameters/HomeId
        - name: cursor
          in: query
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
                    items: { $ref: "#/schemas/AgentMessage" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createAgentMessage
      summary: Sends the user's message and returns the assistant's
      description: >-
        Never changes the record. A repeated id returns the stored answer. 402 payment_required,
        unless the text describes a hazard; 503 agent_unavailable, which keeps the message as failed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, homeId, text]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                homeId: { $ref: "./common.yaml#/schemas/Id" }
                text:
                  type: string
                  maxLength: 4000
                  pattern: \S
                unsyncedChangeCount:
                  type: integer
                  description: Changes to this home still queued on the phone; the answer names them
                  minimum: 0
                  maximum: 100000
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/AgentMessage" }
        default: { $ref: "./common.yaml#/responses/Error" }
    delete:
      operationId: deleteAgentMessages
      summary: Deletes the caller's chat about a home
      parameters:
        - $ref: ./common.yaml#/parameters/HomeId
      responses:
        "204":
          description: Deleted
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  AgentLink:
    type: object
    additionalProperties: false
    required: [kind, label]
    properties:
      kind:
        type: string
        enum: [entry, system, task, diagnosis, guide, guide_library, home, score]
      id:
        type: string
        description: A row's id, or a guide's issue code
      label:
        type: string
      entryType:
        type: string
      costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
  AgentDraft:
    type: [object, "null"]
    description: With homeId added, a body for POST /entries
    additionalProperties: false
    required: [id, type, date, description, costCents, systemId, vendor]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      type:
        type: string
        enum: [repair, receipt, appliance, inspection, note]
      date: { $ref: "./common.yaml#/schemas/Date" }
      description: { $ref: "./common.yaml#/schemas/Text" }
      costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      vendor: { $ref: "./common.yaml#/schemas/NullableName" }
  AgentMessage:
    type: object
    additionalProperties: false
    required: [id, homeId, role, text, status, links, draft, hazards, createdAt]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      role:
        type: string
        enum: [user, assistant]
      text:
        type: string
        description: When hazards is not empty, the first paragraph is their advice
      status:
        type: string
        description: failed marks a user's message that has no answer
        enum: [sent, failed]
      links:
        type: array
        items: { $ref: "#/schemas/AgentLink" }
      draft: { $ref: "#/schemas/AgentDraft" }
      hazards:
        type: array
        items: { $ref: "./diagnoses.yaml#/schemas/Hazard" }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
