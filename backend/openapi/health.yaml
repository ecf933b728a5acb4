paths:
  /health:
    get:
      operationId: getHealth
      summary: Succeeds when the database answers
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status:
                    type: string
                    enum: [ok]
        default: { $ref: "./common.yaml#/responses/Error" }
    head:
      operationId: checkHealth
      summary: The same with no body, for load balancers
      security: []
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
        default: { $ref: "./common.yaml#/responses/Error" }
