from typing import Any

from django.urls import path

from live.consumers import LiveConsumer

# path() is typed for HTTP views, although URLRouter passes it ASGI applications.
live_application: Any = LiveConsumer.as_asgi()
websocket_urlpatterns: list[Any] = [path("api/v1/live", live_application)]
