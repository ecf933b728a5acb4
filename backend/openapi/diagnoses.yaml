paths:
  /diagnoses:
    get:
      operationId: listDiagnoses
      summary: Lists a home's diagnoses, newest first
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
                    items: { $ref: "#/schemas/Diagnosis" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createDiagnosis
      summary: Diagnoses a problem from photos, text or both
      description: >-
        Charges only when the status becomes done. A repeated id runs a failed diagnosis again and
        returns any other. 400 diagnosis_empty; 402 payment_required, with details.hazards; 404
        not_found, photo_not_found.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [id, homeId]
              properties:
                id: { $ref: "./common.yaml#/schemas/Id" }
                homeId: { $ref: "./common.yaml#/schemas/Id" }
                photoIds:
                  type: array
                  items: { $ref: "./common.yaml#/schemas/Id" }
                  maxItems: 4
                  uniqueItems: true
                text: { $ref: "./common.yaml#/schemas/Text" }
      responses:
        "200": { $ref: "#/responses/DiagnosisReply" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /diagnoses/{id}:
    get:
      operationId: getDiagnosis
      summary: Returns a diagnosis
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200": { $ref: "#/responses/DiagnosisReply" }
        default: { $ref: "./common.yaml#/responses/Error" }
    patch:
      operationId: switchDiagnosisIssue
      summary: Switches to one of the other likely issues, free of charge
      description: 400 issue_not_offered.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [issueCode]
              properties:
                issueCode: { $ref: "./common.yaml#/schemas/Name" }
      responses:
        "200": { $ref: "#/responses/DiagnosisReply" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /diagnoses/{id}/answers:
    post:
      operationId: answerDiagnosisQuestion
      summary: Answers the open question
      description: >-
        A repeated answer returns the stored diagnosis. 400 option_not_offered; 402
        payment_required, with details.hazards, which leaves the question open; 409
        question_not_open.
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [questionId, optionId]
              properties:
                questionId: { $ref: "./common.yaml#/schemas/Name" }
                optionId: { $ref: "./common.yaml#/schemas/Name" }
      responses:
        "200": { $ref: "#/responses/DiagnosisReply" }
        default: { $ref: "./common.yaml#/responses/Error" }
responses:
  DiagnosisReply:
    description: OK
    content:
      application/json:
        schema: { $ref: "#/schemas/Diagnosis" }
schemas:
  Hazard:
    type: object
    additionalProperties: false
    required: [kind, issueCode, title, advice, emergencyCall]
    properties:
      kind:
        type: string
        enum: [gas, carbon_monoxide, fire, electrical, structure]
      issueCode:
        type: [string, "null"]
      title:
        type: string
      advice:
        type: string
      emergencyCall:
        type: [string, "null"]
  DiagnosisQuestion:
    type: [object, "null"]
    additionalProperties: false
    required: [id, text, options]
    properties:
      id:
        type: string
      text:
        type: string
      options:
        type: array
        items:
          type: object
          additionalProperties: false
          required: [id, label]
          properties:
            id:
              type: string
            label:
              type: string
  Diagnosis:
    type: object
    description: The fields from issueCode on are null or empty until the status is done.
    additionalProperties: false
    required:
      - id
      - homeId
      - photoIds
      - text
      - status
      - failureReason
      - question
      - answerCount
      - hazards
      - urgency
      - createdAt
      - issueCode
      - issue
      - part
      - priceLowCents
      - priceHighCents
      - stateName
      - safetyNote
      - steps
      - confidence
      - otherIssueCodes
      - basedOn
      - paidBy
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      photoIds:
        type: array
        items: { $ref: "./common.yaml#/schemas/Id" }
      text:
        type: string
      status:
        type: string
        enum: [pending, done, failed]
      failureReason:
        type: [string, "null"]
        enum: [undecided, engine_error, null]
      question: { $ref: "#/schemas/DiagnosisQuestion" }
      answerCount:
        type: integer
      hazards:
        type: array
        items: { $ref: "#/schemas/Hazard" }
      urgency:
        type: [string, "null"]
        description: hazard whenever hazards is not empty, in any status
        enum: [low, medium, high, hazard, null]
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
      issueCode:
        type: [string, "null"]
      issue:
        type: [string, "null"]
      part:
        type: [string, "null"]
      priceLowCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      priceHighCents: { $ref: "./common.yaml#/schemas/NullableCents" }
      stateName:
        type: [string, "null"]
        description: The state that the prices are adjusted to; null for the national range
      safetyNote:
        type: [string, "null"]
      steps:
        type: array
        items:
          type: string
      confidence:
        type: [string, "null"]
        description: null after the owner switched to another issue
        enum: [high, medium, low, null]
      otherIssueCodes:
        type: array
        items:
          type: string
      basedOn:
        type: array
        description: photos is present only when a vision model saw them
        items:
          type: string
          enum: [photos, text, photo_text, systems, answers]
      paidBy:
        type: [string, "null"]
        enum: [free, credit, plus, null]
