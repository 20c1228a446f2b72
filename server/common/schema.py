from typing import Any

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "detail"],
    "properties": {
        "code": {"type": "string", "description": "Stable identifier of the error."},
        "detail": {"type": "string", "description": "Technical description, not for users."},
        "fields": {
            "type": "object",
            "description": "Error codes by field name, when code is invalid_input.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}
ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/Error"}}},
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Declare the error body on every operation of the OpenAPI document in result."""
    components = result.setdefault("components", {})
    components.setdefault("schemas", {})["Error"] = ERROR_SCHEMA
    components["responses"] = {"Error": ERROR_RESPONSE}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            for status_range in ("4XX", "5XX"):
                operation["responses"][status_range] = {"$ref": "#/components/responses/Error"}
    return result
