"""Settings of pytest, mypy and schema generation. Only PostgreSQL is real."""

import os

os.environ.update(
    SECRET_KEY="test-" * 10,
    PUBLIC_BASE_URL="https://crayday.test",
    DATABASE_URL=os.environ.get("TEST_DATABASE_URL", "postgres:///crayday_test"),
    REDIS_URL=os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/1"),
    S3_BUCKET="",
    MEDIA_DIRECTORY="",
    EMAIL_URL="memorymail://",
    EMAIL_FROM="Crayday <hello@crayday.test>",
    SUPPORT_EMAIL="support@crayday.test",
    SENTRY_DSN="",
)

from config.settings import *  # noqa: F403

SECURE_SSL_REDIRECT = False
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_BROKER_URL = "memory://"
CELERY_TASK_ALWAYS_EAGER = True
DRAWING_BACKEND = "dev.fake_drawing"
RECEIPT_VERIFIER = "dev.fake_receipts.verify_receipt"
