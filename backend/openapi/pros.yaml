paths:
  /pro/profile:
    get:
      operationId: getProProfile
      summary: Returns the caller's pro profile
      description: >-
        403 pro_role_required.
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProProfileReply" }
        default: { $ref: "./common.yaml#/responses/Error" }
    put:
      operationId: saveProProfile
      summary: Creates or replaces the caller's pro profile
      description: >-
        400 invalid_phone, base_not_found; 403 pro_role_required.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [businessName, phone, trades, base]
              properties:
                businessName: { $ref: "./common.yaml#/schemas/Name" }
                phone: { $ref: "./common.yaml#/schemas/Name" }
                trades:
                  type: array
                  items: { $ref: "#/schemas/Trade" }
                  minItems: 1
                  uniqueItems: true
                base:
                  $ref: ./common.yaml#/schemas/Name
                  description: A ZIP or a street address
                licenseNumber: { $ref: "./common.yaml#/schemas/NullableName" }
                isAcceptingJobs: { type: boolean }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ProProfileReply" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /pro-matches:
    post:
      operationId: listProMatches
      summary: Lists the pros that a request would go to
      description: >-
        Changes nothing. It is a POST so that the phone's position stays out of URLs.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [homeId, trade]
              properties:
                homeId: { $ref: "./common.yaml#/schemas/Id" }
                trade: { $ref: "#/schemas/Trade" }
                position: { $ref: "#/schemas/Position" }
                replacesRequestId: { $ref: "./common.yaml#/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items, nextCursor, isPositionUsed]
                properties:
                  items:
                    type: array
                    items: { $ref: "#/schemas/NearbyPro" }
                  nextCursor: { type: [string, "null"] }
                  isPositionUsed: { type: boolean }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  Trade:
    type: string
    enum:
      [
        plumbing,
        electrical,
        hvac,
        appliance,
        roofing,
        handyman,
        windows_doors,
        structural,
        waterproofing,
        pest_control,
      ]
  Position:
    type: object
    description: The phone's position, used only within 10 km of the home and never stored
    required: [lat, lng]
    properties:
      lat: { type: number, minimum: -90, maximum: 90 }
      lng: { type: number, minimum: -180, maximum: 180 }
  ProProfileReply:
    type: object
    additionalProperties: false
    required: [profile]
    properties:
      profile:
        type: [object, "null"]
        additionalProperties: false
        required:
          [
            id,
            businessName,
            phone,
            trades,
            base,
            licenseNumber,
            isAcceptingJobs,
            isSuspended,
            completedJobCount,
          ]
        properties:
          id: { $ref: "./common.yaml#/schemas/Id" }
          businessName: { type: string }
          phone: { type: string }
          trades:
            type: array
            items: { $ref: "#/schemas/Trade" }
          base: { type: string }
          licenseNumber: { type: [string, "null"] }
          isAcceptingJobs: { type: boolean }
          isSuspended: { type: boolean }
          completedJobCount: { type: integer }
  NearbyPro:
    type: object
    additionalProperties: false
    required: [id, businessName, licenseNumber, completedJobCount, distanceMiles]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      businessName: { type: string }
      licenseNumber:
        type: [string, "null"]
        description: Self-reported
      completedJobCount: { type: integer }
      distanceMiles: { type: integer }
      hasDeclined:
        type: boolean
        description: Present on a request
