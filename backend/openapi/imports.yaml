paths:
  /homes/{id}/imports:
    post:
      operationId: importEntries
      summary: Adds the rows of a CSV file as entries, all or none
      description: >-
        Rows that the home already has are skipped. 400 import_not_utf8, import_unclosed_quote,
        import_no_rows; 400 import_columns_required (details.fields), import_date_order_required
        (details.row, value, choices) and import_invalid_rows (details.problems, problemCount), each
        with an ImportLayout as details.layout; 409 entry_limit_reached; 413 import_file_too_large
        (5 MB), import_too_many_rows (5,000).
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                dryRun:
                  type: string
                  enum: ["true", "false"]
                  description: When true, returns the result without storing it
                dateOrder:
                  type: string
                  enum: [month_first, day_first, year_first]
                dateColumn: { $ref: "#/schemas/ChosenColumn" }
                descriptionColumn: { $ref: "#/schemas/ChosenColumn" }
                costColumn: { $ref: "#/schemas/ChosenColumn" }
                vendorColumn: { $ref: "#/schemas/ChosenColumn" }
                typeColumn: { $ref: "#/schemas/ChosenColumn" }
                systemColumn: { $ref: "#/schemas/ChosenColumn" }
                notesColumn: { $ref: "#/schemas/ChosenColumn" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/ImportResult" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  ChosenColumn:
    type: string
    description: A zero-based column index, or "none". The column is detected when this is absent.
    pattern: ^([0-9]{1,3}|none)$
  ImportLayout:
    type: object
    additionalProperties: false
    required: [headers, examples, columns]
    properties:
      headers:
        type: array
        description: Empty strings when the file has no header row
        items: { type: string }
      examples:
        type: array
        description: The first value of each column
        items: { type: string }
      columns:
        type: object
        description: The column index of date, description, cost, vendor, type, system and notes
        additionalProperties:
          type: [integer, "null"]
  ImportedEntry:
    type: object
    additionalProperties: false
    required: [row, type, date, description, vendor, costCents, systemId, source, isDuplicate]
    properties:
      row:
        type: integer
        description: The row's number in a spreadsheet
      type: { $ref: "./entries.yaml#/schemas/EntryType" }
      date: { $ref: "./common.yaml#/schemas/Date" }
      description: { $ref: "./common.yaml#/schemas/Text" }
      vendor: { $ref: "./common.yaml#/schemas/NullableName" }
      costCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      source:
        type: string
        enum: [owner]
      isDuplicate:
        type: boolean
        description: True when the home already has this row, which is then not added
  ImportResult:
    type: object
    additionalProperties: false
    required: [items, newCount, duplicateCount, layout, skippedRows, unknownTypes, unknownSystems]
    properties:
      items:
        type: array
        items: { $ref: "#/schemas/ImportedEntry" }
      newCount:
        type: integer
      duplicateCount:
        type: integer
      layout: { $ref: "#/schemas/ImportLayout" }
      skippedRows:
        type: array
        description: Rows that hold a total or repeat the header
        items: { type: integer }
      unknownTypes:
        type: array
        description: Values of the type column that are imported as repair
        items: { type: string }
      unknownSystems:
        type: array
        description: Values of the system column that match no system of the home
        items: { type: string }
