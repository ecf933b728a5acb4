paths:
  /tasks:
    get:
      operationId: listTasks
      summary: Lists a home's tasks that are not archived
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
                    items: { $ref: "#/schemas/Task" }
                  nextCursor:
                    type: [string, "null"]
        default: { $ref: "./common.yaml#/responses/Error" }
    post:
      operationId: createTask
      summary: Adds a task
      description: 409 task_limit_reached.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: "#/schemas/TaskFields"
                - type: object
                  required: [id, homeId, title, dueOn]
                  properties:
                    id: { $ref: "./common.yaml#/schemas/Id" }
                    homeId: { $ref: "./common.yaml#/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Task" }
        default: { $ref: "./common.yaml#/responses/Error" }
  /tasks/{id}:
    patch:
      operationId: updateTask
      summary: Changes the given fields; the last write wins
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/schemas/TaskFields" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Task" }
        default: { $ref: "./common.yaml#/responses/Error" }
    delete:
      operationId: archiveTask
      summary: Archives a task
      parameters:
        - $ref: ./common.yaml#/parameters/Id
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/schemas/Task" }
        default: { $ref: "./common.yaml#/responses/Error" }
schemas:
  TaskFields:
    type: object
    properties:
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      templateCode: { $ref: "./common.yaml#/schemas/NullableName" }
      title: { $ref: "./common.yaml#/schemas/Name" }
      notes:
        type: [string, "null"]
        maxLength: 4000
      intervalCount:
        type: [integer, "null"]
        minimum: 1
        maximum: 999
      intervalUnit:
        type: [string, "null"]
        enum: [day, week, month, year, null]
      dueOn: { $ref: "./common.yaml#/schemas/Date" }
      lastDoneOn: { $ref: "./common.yaml#/schemas/NullableDate" }
      isArchived:
        type: boolean
  Task:
    type: object
    additionalProperties: false
    required:
      [
        id,
        homeId,
        systemId,
        templateCode,
        title,
        notes,
        intervalCount,
        intervalUnit,
        dueOn,
        lastDoneOn,
        isArchived,
        changeSequence,
        createdAt,
      ]
    properties:
      id: { $ref: "./common.yaml#/schemas/Id" }
      homeId: { $ref: "./common.yaml#/schemas/Id" }
      systemId: { $ref: "./common.yaml#/schemas/NullableId" }
      templateCode: { $ref: "./common.yaml#/schemas/NullableName" }
      title: { $ref: "./common.yaml#/schemas/Name" }
      notes:
        type: [string, "null"]
        maxLength: 4000
      intervalCount:
        type: [integer, "null"]
        minimum: 1
        maximum: 999
      intervalUnit:
        type: [string, "null"]
        enum: [day, week, month, year, null]
      dueOn: { $ref: "./common.yaml#/schemas/Date" }
      lastDoneOn: { $ref: "./common.yaml#/schemas/NullableDate" }
      isArchived:
        type: boolean
      changeSequence:
        type: integer
      createdAt: { $ref: "./common.yaml#/schemas/Timestamp" }
