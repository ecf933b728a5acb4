paths:
  /homes/{id}/export:
    get:
      operationId: exportHome
      summary: Streams the whole record as a ZIP file of CSV, JSON, photos, the report and the proofs
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/zip: {}
        default: { $ref: "./common.yaml#/responses/Error" }
schemas: {}
