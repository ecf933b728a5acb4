paths:
  /anchors:
    get:
      operationId: listAnchors
      summary: Lists the public checkpoint chain, oldest first
      security: []
      parameters:
        - name: cursor
          in: query
          schema: { type: integer, minimum: 1, maximum: 2147483647, default: 1 }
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
                    items: { $ref: "#/schemas/Anchor" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  Anchor:
    type: object
    additionalProperties: false
    required:
      [
        id,
        date,
        treeSize,
        merkleRoot,
        previousCheckpointHash,
        isTestLedger,
        status,
        blockHeight,
        blockTime,
        ledgerProof,
      ]
    properties:
      id: { type: integer }
      date: { $ref: "./common.yaml#/schemas/Date" }
      treeSize: { type: integer }
      merkleRoot: { type: string }
      previousCheckpointHash: { type: [string, "null"] }
      isTestLedger: { type: boolean }
      status: { type: string, enum: [pending, confirmed] }
      blockHeight: { type: [integer, "null"] }
      blockTime: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
      ledgerProof: { type: [string, "null"], description: The .ots file in base64 }
