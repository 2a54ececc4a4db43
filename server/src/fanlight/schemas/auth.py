from marshmallow import fields

from fanlight.schemas.accounts import AccountNamesSchema, AccountSchema
from fanlight.schemas.base import RequestSchema, ResponseSchema
from fanlight.schemas.fields import Email, ExactText, Text

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128


class CodeRequestSchema(RequestSchema):
    email = Email(required=True)


class CodeVerificationSchema(CodeRequestSchema, AccountNamesSchema):
    code = Text(6, 6, required=True)
    is_agent = fields.Boolean()
    password = ExactText(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH)


class PasswordSignInSchema(CodeRequestSchema):
    password = ExactText(1, MAX_PASSWORD_LENGTH, required=True)


class PasswordChangeSchema(RequestSchema):
    current_password = ExactText(0, MAX_PASSWORD_LENGTH)
    password = ExactText(MIN_PASSWORD_LENGTH, MAX_PASSWORD_LENGTH, required=True)


class SignInResultSchema(ResponseSchema):
    token = fields.String()
    user = fields.Nested(AccountSchema)
