from dataclasses import asdict
from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.models import Plan, User
from accounts.password_reset import RESET_CODE_LENGTH
from common.fields import SingleLineField
from entries.quota import get_allowance

MAX_DISPLAY_NAME_LENGTH = 30
MAX_EMAIL_LENGTH = 254
MAX_PASSWORD_LENGTH = 128


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        return User.objects.normalize_email(super().to_internal_value(data))


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **kwargs)


class ResetCodeField(serializers.CharField):
    """Accepts the code as it is typed or pasted: in groups, or in another script's digits."""

    def __init__(self) -> None:
        super().__init__(max_length=RESET_CODE_LENGTH)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        return "".join(str(int(character)) for character in text if character.isdecimal())


class TokenPairSerializer(serializers.Serializer[Any]):
    access = serializers.CharField()
    refresh = serializers.CharField()


class RefreshSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField()


class SignOutSerializer(serializers.Serializer[Any]):
    refresh = serializers.CharField(required=False)


class CredentialsSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()
    password = PasswordField()


class ProfileSerializer(serializers.Serializer[Any]):
    display_name = SingleLineField(max_length=MAX_DISPLAY_NAME_LENGTH)


class SignUpSerializer(ProfileSerializer):
    email = LowercaseEmailField()
    password = PasswordField(validators=[validate_password])


class ResetCodeSerializer(serializers.Serializer[Any]):
    email = LowercaseEmailField()


class PasswordResetSerializer(ResetCodeSerializer):
    code = ResetCodeField()
    new_password = PasswordField(validators=[validate_password])


class PasswordChangeSerializer(serializers.Serializer[Any]):
    password = PasswordField()
    new_password = PasswordField(validators=[validate_password])


class AccountDeletionSerializer(serializers.Serializer[Any]):
    password = PasswordField(default="", allow_blank=True, help_text="A guest omits it.")


class MeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.EmailField(allow_null=True)
    display_name = serializers.CharField()
    is_guest = serializers.BooleanField()
    plan = serializers.ChoiceField(Plan.choices, help_text="`none` after the period ends.")
    period_end = serializers.DateTimeField(allow_null=True, help_text="Null without a plan.")
    free_drawing_used = serializers.BooleanField()
    entry_limit = serializers.IntegerField()
    remaining_entry_count = serializers.IntegerField()
    custom_style_limit = serializers.IntegerField()
    remaining_custom_style_count = serializers.IntegerField()

    def to_representation(self, instance: User) -> dict[str, Any]:
        plan = instance.active_plan
        return super().to_representation(
            {
                "id": instance.id,
                "email": instance.email,
                "display_name": instance.display_name,
                "is_guest": instance.is_guest,
                "plan": plan,
                "period_end": None if plan == Plan.NONE else instance.period_end,
                "free_drawing_used": instance.free_drawing_used,
                **asdict(get_allowance(instance)),
            }
        )
