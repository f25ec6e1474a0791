"""The test logins and secrets in the app's dev/accounts.json."""

from dev.paths import ACCOUNTS_PATH
from sweepline.models.user import Role
from sweepline.schemas import ApiModel


class Account(ApiModel):
    name: str
    email: str
    phone: str
    role: Role


class _AccountsFile(ApiModel):
    password: str
    gateway_api_key: str
    accounts: dict[str, Account]


_accounts_file = _AccountsFile.model_validate_json(ACCOUNTS_PATH.read_bytes())

ACCOUNTS = _accounts_file.accounts
PASSWORD = _accounts_file.password
GATEWAY_API_KEY = _accounts_file.gateway_api_key
