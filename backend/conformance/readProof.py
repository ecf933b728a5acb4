"""Parses an .ots file from stdin with the reference library and prints its attested messages."""

import json
import sys

from opentimestamps.core.serialize import BytesDeserializationContext
from opentimestamps.core.timestamp import DetachedTimestampFile

proof = DetachedTimestampFile.deserialize(BytesDeserializationContext(sys.stdin.buffer.read()))
result = {"digest": proof.file_digest.hex()}
for message, attestation in sorted(proof.timestamp.all_attestations(), key=lambda pair: pair[0]):
    result.setdefault(type(attestation).__name__, []).append(message.hex())
print(json.dumps(result))
