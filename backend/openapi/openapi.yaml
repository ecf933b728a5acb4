openapi: 3.1.0
info:
  title: Homestamp API
  version: 0.1.0
  description: >-
    JSON is camelCase. A create call takes a client-generated UUID as `id`, and a repeat returns
    the stored row. An id that belongs to another user gives 404.
servers:
  - url: /
security:
  - bearerToken: []
paths:
  /me:
    $ref: "./account.yaml#/paths/~1me"
  /me/email:
    $ref: "./account.yaml#/paths/~1me~1email"
  /me/email/verification:
    $ref: "./account.yaml#/paths/~1me~1email~1verification"
  /me/password:
    $ref: "./account.yaml#/paths/~1me~1password"
  /me/deletion:
    $ref: "./account.yaml#/paths/~1me~1deletion"
  /activities:
    $ref: "./activities.yaml#/paths/~1activities"
  /activities/summary:
    $ref: "./activities.yaml#/paths/~1activities~1summary"
  /activities/read:
    $ref: "./activities.yaml#/paths/~1activities~1read"
  /addresses:
    $ref: "./addresses.yaml#/paths/~1addresses"
  /lookup:
    $ref: "./addresses.yaml#/paths/~1lookup"
  /agent/messages:
    $ref: "./agent.yaml#/paths/~1agent~1messages"
  /anchors:
    $ref: "./anchors.yaml#/paths/~1anchors"
  /auth/signup:
    $ref: "./auth.yaml#/paths/~1auth~1signup"
  /auth/login:
    $ref: "./auth.yaml#/paths/~1auth~1login"
  /auth/code/request:
    $ref: "./auth.yaml#/paths/~1auth~1code~1request"
  /auth/code/verify:
    $ref: "./auth.yaml#/paths/~1auth~1code~1verify"
  /auth/password/reset:
    $ref: "./auth.yaml#/paths/~1auth~1password~1reset"
  /auth/logout:
    $ref: "./auth.yaml#/paths/~1auth~1logout"
  /billing/verify:
    $ref: "./billing.yaml#/paths/~1billing~1verify"
  /billing/apple/notifications:
    $ref: "./billing.yaml#/paths/~1billing~1apple~1notifications"
  /diagnoses:
    $ref: "./diagnoses.yaml#/paths/~1diagnoses"
  /diagnoses/{id}:
    $ref: "./diagnoses.yaml#/paths/~1diagnoses~1{id}"
  /diagnoses/{id}/answers:
    $ref: "./diagnoses.yaml#/paths/~1diagnoses~1{id}~1answers"
  /entries:
    $ref: "./entries.yaml#/paths/~1entries"
  /entries/{id}:
    $ref: "./entries.yaml#/paths/~1entries~1{id}"
  /entries/{id}/restore:
    $ref: "./entries.yaml#/paths/~1entries~1{id}~1restore"
  /homes/{id}/export:
    $ref: "./exports.yaml#/paths/~1homes~1{id}~1export"
  /health:
    $ref: "./health.yaml#/paths/~1health"
  /homes:
    $ref: "./homes.yaml#/paths/~1homes"
  /homes/claims:
    $ref: "./homes.yaml#/paths/~1homes~1claims"
  /homes/{id}:
    $ref: "./homes.yaml#/paths/~1homes~1{id}"
  /homes/{id}/changes:
    $ref: "./homes.yaml#/paths/~1homes~1{id}~1changes"
  /homes/{id}/imports:
    $ref: "./imports.yaml#/paths/~1homes~1{id}~1imports"
  /photos:
    $ref: "./photos.yaml#/paths/~1photos"
  /photos/{id}:
    $ref: "./photos.yaml#/paths/~1photos~1{id}"
  /pro/profile:
    $ref: "./pros.yaml#/paths/~1pro~1profile"
  /pro-matches:
    $ref: "./pros.yaml#/paths/~1pro-matches"
  /quotes:
    $ref: "./quotes.yaml#/paths/~1quotes"
  /quotes/{id}:
    $ref: "./quotes.yaml#/paths/~1quotes~1{id}"
  /quotes/{id}/accept:
    $ref: "./quotes.yaml#/paths/~1quotes~1{id}~1accept"
  /readings/receipt:
    $ref: "./readings.yaml#/paths/~1readings~1receipt"
  /readings/label:
    $ref: "./readings.yaml#/paths/~1readings~1label"
  /requests:
    $ref: "./requests.yaml#/paths/~1requests"
  /pro/requests:
    $ref: "./requests.yaml#/paths/~1pro~1requests"
  /requests/{id}:
    $ref: "./requests.yaml#/paths/~1requests~1{id}"
  /requests/{id}/cancel:
    $ref: "./requests.yaml#/paths/~1requests~1{id}~1cancel"
  /requests/{id}/decline:
    $ref: "./requests.yaml#/paths/~1requests~1{id}~1decline"
  /requests/{id}/invoice:
    $ref: "./requests.yaml#/paths/~1requests~1{id}~1invoice"
  /requests/{id}/complete:
    $ref: "./requests.yaml#/paths/~1requests~1{id}~1complete"
  /requests/{id}/photos/{photoId}:
    $ref: "./requests.yaml#/paths/~1requests~1{id}~1photos~1{photoId}"
  /share-links:
    $ref: "./shareLinks.yaml#/paths/~1share-links"
  /share-links/{id}:
    $ref: "./shareLinks.yaml#/paths/~1share-links~1{id}"
  /systems:
    $ref: "./systems.yaml#/paths/~1systems"
  /systems/{id}:
    $ref: "./systems.yaml#/paths/~1systems~1{id}"
  /tasks:
    $ref: "./tasks.yaml#/paths/~1tasks"
  /tasks/{id}:
    $ref: "./tasks.yaml#/paths/~1tasks~1{id}"
  /transfers:
    $ref: "./transfers.yaml#/paths/~1transfers"
  /transfers/{id}:
    $ref: "./transfers.yaml#/paths/~1transfers~1{id}"
  /transfers/{id}/accept:
    $ref: "./transfers.yaml#/paths/~1transfers~1{id}~1accept"
  /transfers/{id}/cancel:
    $ref: "./transfers.yaml#/paths/~1transfers~1{id}~1cancel"
  /homes/{id}/passport:
    $ref: "./verify.yaml#/paths/~1homes~1{id}~1passport"
  /verify/{code}:
    $ref: "./verify.yaml#/paths/~1verify~1{code}"
  /verify/{code}/report.pdf:
    $ref: "./verify.yaml#/paths/~1verify~1{code}~1report.pdf"
  /verify/{code}/bundle.zip:
    $ref: "./verify.yaml#/paths/~1verify~1{code}~1bundle.zip"
  /verify/{code}/photos/{id}:
    $ref: "./verify.yaml#/paths/~1verify~1{code}~1photos~1{id}"
  /passport:
    $ref: "./verify.yaml#/paths/~1passport"
  /passport/{code}:
    $ref: "./verify.yaml#/paths/~1passport~1{code}"
  /passport/assets/{fileName}:
    $ref: "./verify.yaml#/paths/~1passport~1assets~1{fileName}"
components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
  schemas:
    User:
      $ref: "./account.yaml#/schemas/User"
    ActivityId:
      $ref: "./activities.yaml#/schemas/ActivityId"
    ActivitySummary:
      $ref: "./activities.yaml#/schemas/ActivitySummary"
    Activity:
      $ref: "./activities.yaml#/schemas/Activity"
    AddressSuggestion:
      $ref: "./addresses.yaml#/schemas/AddressSuggestion"
    PublicRecord:
      $ref: "./addresses.yaml#/schemas/PublicRecord"
    AddressNotFound:
      $ref: "./addresses.yaml#/schemas/AddressNotFound"
    AgentLink:
      $ref: "./agent.yaml#/schemas/AgentLink"
    AgentDraft:
      $ref: "./agent.yaml#/schemas/AgentDraft"
    AgentMessage:
      $ref: "./agent.yaml#/schemas/AgentMessage"
    Anchor:
      $ref: "./anchors.yaml#/schemas/Anchor"
    Role:
      $ref: "./auth.yaml#/schemas/Role"
    Password:
      $ref: "./auth.yaml#/schemas/Password"
    NewPassword:
      $ref: "./auth.yaml#/schemas/NewPassword"
    EmailCode:
      $ref: "./auth.yaml#/schemas/EmailCode"
    Session:
      $ref: "./auth.yaml#/schemas/Session"
    StoreReceipt:
      $ref: "./billing.yaml#/schemas/StoreReceipt"
    Id:
      $ref: "./common.yaml#/schemas/Id"
    NullableId:
      $ref: "./common.yaml#/schemas/NullableId"
    Date:
      $ref: "./common.yaml#/schemas/Date"
    NullableDate:
      $ref: "./common.yaml#/schemas/NullableDate"
    Timestamp:
      $ref: "./common.yaml#/schemas/Timestamp"
    NullableTimestamp:
      $ref: "./common.yaml#/schemas/NullableTimestamp"
    Cents:
      $ref: "./common.yaml#/schemas/Cents"
    NullableCents:
      $ref: "./common.yaml#/schemas/NullableCents"
    NullableYear:
      $ref: "./common.yaml#/schemas/NullableYear"
    Text:
      $ref: "./common.yaml#/schemas/Text"
    Name:
      $ref: "./common.yaml#/schemas/Name"
    NullableName:
      $ref: "./common.yaml#/schemas/NullableName"
    EmailInput:
      $ref: "./common.yaml#/schemas/EmailInput"
    Error:
      $ref: "./common.yaml#/schemas/Error"
    Hazard:
      $ref: "./diagnoses.yaml#/schemas/Hazard"
    DiagnosisQuestion:
      $ref: "./diagnoses.yaml#/schemas/DiagnosisQuestion"
    Diagnosis:
      $ref: "./diagnoses.yaml#/schemas/Diagnosis"
    EntryType:
      $ref: "./entries.yaml#/schemas/EntryType"
    EntryFields:
      $ref: "./entries.yaml#/schemas/EntryFields"
    Entry:
      $ref: "./entries.yaml#/schemas/Entry"
    Sqft:
      $ref: "./homes.yaml#/schemas/Sqft"
    Beds:
      $ref: "./homes.yaml#/schemas/Beds"
    Baths:
      $ref: "./homes.yaml#/schemas/Baths"
    Heating:
      $ref: "./homes.yaml#/schemas/Heating"
    HomeFacts:
      $ref: "./homes.yaml#/schemas/HomeFacts"
    Home:
      $ref: "./homes.yaml#/schemas/Home"
    ChangePage:
      $ref: "./homes.yaml#/schemas/ChangePage"
    ChosenColumn:
      $ref: "./imports.yaml#/schemas/ChosenColumn"
    ImportLayout:
      $ref: "./imports.yaml#/schemas/ImportLayout"
    ImportedEntry:
      $ref: "./imports.yaml#/schemas/ImportedEntry"
    ImportResult:
      $ref: "./imports.yaml#/schemas/ImportResult"
    Photo:
      $ref: "./photos.yaml#/schemas/Photo"
    Trade:
      $ref: "./pros.yaml#/schemas/Trade"
    Position:
      $ref: "./pros.yaml#/schemas/Position"
    ProProfileReply:
      $ref: "./pros.yaml#/schemas/ProProfileReply"
    NearbyPro:
      $ref: "./pros.yaml#/schemas/NearbyPro"
    QuoteTerms:
      $ref: "./quotes.yaml#/schemas/QuoteTerms"
    Quote:
      $ref: "./quotes.yaml#/schemas/Quote"
    ReadingInput:
      $ref: "./readings.yaml#/schemas/ReadingInput"
    ReceiptReading:
      $ref: "./readings.yaml#/schemas/ReceiptReading"
    LabelReading:
      $ref: "./readings.yaml#/schemas/LabelReading"
    ProRequestInput:
      $ref: "./requests.yaml#/schemas/ProRequestInput"
    ProRequestPage:
      $ref: "./requests.yaml#/schemas/ProRequestPage"
    ProRequest:
      $ref: "./requests.yaml#/schemas/ProRequest"
    RequestSnapshot:
      $ref: "./requests.yaml#/schemas/RequestSnapshot"
    ProJob:
      $ref: "./requests.yaml#/schemas/ProJob"
    ShareLink:
      $ref: "./shareLinks.yaml#/schemas/ShareLink"
    SystemKind:
      $ref: "./systems.yaml#/schemas/SystemKind"
    SystemFields:
      $ref: "./systems.yaml#/schemas/SystemFields"
    SystemDraft:
      $ref: "./systems.yaml#/schemas/SystemDraft"
    System:
      $ref: "./systems.yaml#/schemas/System"
    TaskFields:
      $ref: "./tasks.yaml#/schemas/TaskFields"
    Task:
      $ref: "./tasks.yaml#/schemas/Task"
    Transfer:
      $ref: "./transfers.yaml#/schemas/Transfer"
    PassportVerdict:
      $ref: "./verify.yaml#/schemas/PassportVerdict"
    Passport:
      $ref: "./verify.yaml#/schemas/Passport"
    CheckResult:
      $ref: "./verify.yaml#/schemas/CheckResult"
    PassportHome:
      $ref: "./verify.yaml#/schemas/PassportHome"
    PassportSystem:
      $ref: "./verify.yaml#/schemas/PassportSystem"
    PassportEntry:
      $ref: "./verify.yaml#/schemas/PassportEntry"
