from django.urls import converters


class IdConverter(converters.UUIDConverter):
    """A UUID in either case, as in request bodies. Django's converter takes only lowercase."""

    regex = converters.UUIDConverter.regex.replace("a-f", "a-fA-F")
