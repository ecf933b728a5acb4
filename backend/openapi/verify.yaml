parameters:
  ShareCode:
    name: code
    in: path
    required: true
    description: Read without case, spaces or hyphens
    schema: { type: string }
paths:
  /homes/{id}/passport:
    get:
      operationId: getPassportStatus
      summary: Returns the verdict that a verifier of the caller's home would get
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/PassportVerdict" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /verify/{code}:
    get:
      operationId: verifyPassport
      summary: Verifies the record behind a share link and counts one open
      description: >-
        Every path with a code gives 404 share_link_not_found, 410 share_link_expired for an
        expired or revoked link, and 429 after many unknown codes.
      security: []
      parameters:
        - $ref: "#/parameters/ShareCode"
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Passport" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /verify/{code}/report.pdf:
    get:
      operationId: downloadPassportReport
      summary: Returns the PDF report, with what the link discloses
      security: []
      parameters:
        - $ref: "#/parameters/ShareCode"
      responses:
        "200":
          description: OK
          content:
            application/pdf: {}
        default: { $ref: "./common.yaml#/responses/Error" }
  /verify/{code}/bundle.zip:
    get:
      operationId: downloadProofBundle
      summary: Returns the proof bundle, with what the link discloses
      security: []
      parameters:
        - $ref: "#/parameters/ShareCode"
      responses:
        "200":
          description: OK
          content:
            application/zip: {}
        default: { $ref: "./common.yaml#/responses/Error" }
  /verify/{code}/photos/{id}:
    get:
      operationId: getSharedPhoto
      summary: Returns a photo of a current entry, if the link discloses photos
      security: []
      parameters:
        - $ref: "#/parameters/ShareCode"
        - $ref: ./common.yaml#/parameters/Id
        - $ref: ./photos.yaml#/parameters/Size
      responses:
        "200": { $ref: "./photos.yaml#/responses/Jpeg" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /passport:
    get:
      operationId: getCodePage
      summary: Returns the web page that asks for a code, or redirects to the page of the given code
      security: []
      parameters:
        - name: code
          in: query
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string }
      responses:
        "200":
          description: OK
          content:
            text/html: {}
        "302":
          description: The passport's page
        default: { $ref: "./common.yaml#/responses/Error" }
  /passport/{code}:
    get:
      operationId: getPassportPage
      summary: Returns the result of verifyPassport as a web page and counts one open
      security: []
      parameters:
        - $ref: "#/parameters/ShareCode"
      responses:
        default:
          description: The passport, or a page that explains the 404, 410 or 429
          content:
            text/html: {}
            application/json:
              schema: { $ref: "./common.yaml#/schemas/Error" }
  /passport/assets/{fileName}:
    get:
      operationId: getPageAsset
      summary: Returns a stylesheet or font of the web pages
      security: []
      parameters:
        - name: fileName
          in: path
          required: true
          schema: { type: string }
      responses:
        "200":
          description: The file
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  PassportVerdict:
    type: object
    required:
      [
        status,
        reason,
        anchorDate,
        blockHeight,
        blockTime,
        isTestLedger,
        entryCount,
        proEntryCount,
        counts,
      ]
    properties:
      status: { type: string, enum: [authentic, altered] }
      reason:
        type: [string, "null"]
        enum: [no_anchor, newer_entries, newer_changes, mismatch, null]
        description: >-
          Why status is altered. no_anchor and newer_entries are neutral. newer_changes is an edit,
          a removal or a new system since the anchor. mismatch is a change that was never logged.
      anchorDate:
        $ref: ./common.yaml#/schemas/NullableDate
        description: The latest confirmed anchor that covers this home
      blockHeight: { type: [integer, "null"] }
      blockTime: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
      isTestLedger: { type: boolean }
      entryCount: { type: integer, description: Entries that are not removed }
      proEntryCount: { type: integer }
      counts:
        type: object
        description: Entries by result
        additionalProperties: false
        required: [authentic, newer, edited, mismatched, removed]
        properties:
          authentic: { type: integer }
          newer: { type: integer }
          edited: { type: integer }
          mismatched: { type: integer }
          removed: { type: integer }
  Passport:
    allOf:
      - $ref: "#/schemas/PassportVerdict"
      - type: object
        required: [link, home, systems, entries]
        properties:
          link:
            type: object
            additionalProperties: false
            required: [code, url, expiresAt, includesDescriptions, includesCosts, includesPhotos]
            properties:
              code: { type: string }
              url: { type: string }
              expiresAt: { $ref: "./common.yaml#/schemas/Timestamp" }
              includesDescriptions: { type: boolean }
              includesCosts: { type: boolean }
              includesPhotos: { type: boolean }
          home: { $ref: "#/schemas/PassportHome" }
          systems:
            type: array
            items: { $ref: "#/schemas/PassportSystem" }
          entries:
            type: array
            description: Newest first; removed and missing entries last
            items: { $ref: "#/schemas/PassportEntry" }
  CheckResult:
    type: object
    required: [id, status, reason, firstAnchorDate, firstBlockTime, isEdited]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      status: { type: string, enum: [authentic, altered, removed] }
      reason:
        type: [string, "null"]
        enum: [newer, edited, mismatch, missing, null]
        description: >-
          Why status is altered: added since the anchor, edited since the anchor, different from
          its log, or logged but absent. A removed or missing item has no other fields.
      firstAnchorDate: { $ref: "./common.yaml#/schemas/NullableDate" }
      firstBlockTime: { $ref: "./common.yaml#/schemas/NullableTimestamp" }
      isEdited: { type: boolean, description: Edited since its first anchor }
  PassportHome:
    allOf:
      - $ref: "#/schemas/CheckResult"
      - type: object
        required: [address, yearBuilt, sqft, beds, baths, heating, score]
        properties:
          address: { type: string }
          yearBuilt: { $ref: "./common.yaml#/schemas/NullableYear" }
          sqft: { $ref: "./homes.yaml#/schemas/Sqft" }
          beds: { $ref: "./homes.yaml#/schemas/Beds" }
          baths: { $ref: "./homes.yaml#/schemas/Baths" }
          heating: { $ref: "./homes.yaml#/schemas/Heating" }
          score: { type: integer }
  PassportSystem:
    allOf:
      - $ref: "#/schemas/CheckResult"
      - type: object
        properties:
          kind: { $ref: "./systems.yaml#/schemas/SystemKind" }
          label: { type: string }
          installYear: { $ref: "./common.yaml#/schemas/NullableYear" }
          expectedLifeYears: { type: integer }
          isArchived: { type: boolean }
          health: { type: [string, "null"], enum: [good, watch, replace_soon, null] }
  PassportEntry:
    allOf:
      - $ref: "#/schemas/CheckResult"
      - type: object
        description: >-
          To recompute contentHash, take getEntryParts(entry, photo digests) from
          domain/hashedFields.js, hash each part that has a salt, add withheldHashes, and hash the
          content document. The fields of a withheld part are absent.
        properties:
          type: { $ref: "./entries.yaml#/schemas/EntryType" }
          date: { $ref: "./common.yaml#/schemas/Date" }
          systemId: { $ref: "./common.yaml#/schemas/NullableId" }
          source: { type: string, enum: [owner, pro, public] }
          parentEntryId: { $ref: "./common.yaml#/schemas/NullableId" }
          description: { type: string }
          vendor: { type: [string, "null"] }
          costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
          quotedCents: { $ref: "./common.yaml#/schemas/NullableCents" }
          photos:
            type: array
            items:
              type: object
              additionalProperties: false
              required: [id, sha256, isDamaged]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                sha256: { type: [string, "null"] }
                isDamaged: { type: boolean, description: A damaged photo is not served }
          contentHash:
            type: [string, "null"]
            description: From the entry's latest event in the chain; null when it has none
          salts:
            type: object
            description: By name of each disclosed part
            additionalProperties: { type: string }
          withheldHashes:
            type: object
            description: By name of each withheld part
            additionalProperties: { type: string }
