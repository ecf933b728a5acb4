paths:
  /share-links:
    get:
      operationId: listShareLinks
      summary: Lists the caller's latest 100 links to a home, active ones first, then newest first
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
                    items: { $ref: "#/schemas/ShareLink" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createShareLink
      summary: Creates a link to a home's passport
      description: 409 share_link_limit_reached at 50 active links.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, homeId, expiresInDays]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                homeId: { $ref: "./common.yaml#/schemas/Id" }
                expiresInDays: { type: integer, minimum: 1, maximum: 90 }
                label:
                  $ref: ./common.yaml#/schemas/NullableName
                  description: Seen only by the owner
                includesDescriptions: { type: boolean, default: false }
                includesCosts: { type: boolean, default: false }
                includesPhotos: { type: boolean, default: false }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ShareLink" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /share-links/{id}:
    delete:
      operationId: revokeShareLink
      summary: Revokes a link
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ShareLink" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  ShareLink:
    type: object
    additionalProperties: false
    required:
      [
        id,
        homeId,
        code,
        url,
        label,
        includesDescriptions,
        includesCosts,
        includesPhotos,
        revoked,
        isActive,
        openCount,
        lastOpenedAt,
        expiresAt,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      code: { type: string, minLength: 8, maxLength: 8 }
      url: { type: string, description: The link's web page }
      label: { $ref: "./common.yaml#/schemas/NullableName" }
      includesDescriptions: { type: boolean }
      includesCosts: { type: boolean }
      includesPhotos: { type: boolean }
      revoked: { type: boolean }
      isActive: { type: boolean, description: Neither revoked nor expired }
      openCount: { type: integer }
      lastOpenedAt: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
      expiresAt: { $ref: "./common.yaml#/schemas/Timestamp" }
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
