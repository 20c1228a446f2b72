"""Settings of `npm run dev` and the end-to-end tests: production's, with stand-ins handed in."""

import os
from pathlib import Path
from urllib.parse import quote, urlsplit

ENVIRONMENT_DEFAULTS = {
    "DATABASE_URL": "postgres:///crayday",
    "REDIS_URL": "redis://localhost:6379/0",
    "SECRET_KEY": "development-" * 5,
    "PUBLIC_BASE_URL": "http://localhost:8000",
    "EMAIL_FROM": "Crayday <hello@crayday.test>",
    "SUPPORT_EMAIL": "support@crayday.test",
    "SENTRY_ENVIRONMENT": "development",
}
for name, value in ENVIRONMENT_DEFAULTS.items():
    os.environ.setdefault(name, value)

DATABASE_NAME = urlsplit(os.environ["DATABASE_URL"]).path.lstrip("/")
DATA_DIRECTORY = Path(__file__).resolve().parent.parent / ".data" / DATABASE_NAME
MAIL_DIRECTORY = DATA_DIRECTORY / "mail"
os.environ.setdefault("MEDIA_DIRECTORY", str(DATA_DIRECTORY / "media"))
os.environ.setdefault("EMAIL_URL", f"filemail:///{quote(str(MAIL_DIRECTORY))}")
os.environ.setdefault("REDIS_KEY_PREFIX", DATABASE_NAME)

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

# Plain HTTP, from the browser preview and from phones on the local network.
ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_EXPOSE_HEADERS = ["Content-Disposition", "Retry-After"]

RATE_LIMITS = {
    scope: (attempt_limit * 1000, window)
    for scope, (attempt_limit, window) in production.RATE_LIMITS.items()
}
# POST /dev/entries takes thousands of entries in one JSON body.
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
# Every end-to-end test signs up, and the default hasher takes a third of a second.
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
ROOT_URLCONF = "dev.urls"
DRAWING_BACKEND = "dev.drawing_backend"
RECEIPT_VERIFIER = "dev.fake_receipts.verify_receipt"

LOGGING = {
    **production.LOGGING,
    "formatters": {"default": {"format": "%(levelname)s %(name)s: %(message)s"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
}
