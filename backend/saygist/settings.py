"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import (
    AnyUrl,
    Field,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    UrlConstraints,
    ValidationError,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from saygist.schemas.config import IdentityProvider

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtp+starttls", "smtps"], host_required=True)
]
ServerUrl = Annotated[str, Field(pattern=r"^https?://")]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    database_pool_size: PositiveInt = 15


class EngineSettings(EnvironmentSettings):
    llm_url: ServerUrl | None = None
    llm_model: str = ""
    llm_api_key: SecretStr | None = None
    llm_supports_vision: bool = False
    llm_timeout_seconds: PositiveFloat = 90
    # The app waits 20 seconds for a score.
    llm_score_timeout_seconds: PositiveFloat = 17

    transcription_url: ServerUrl | None = None
    transcription_model: str = "whisper-1"
    transcription_api_key: SecretStr | None = None
    transcription_timeout_seconds: PositiveFloat = 60

    @model_validator(mode="after")
    def require_model_name(self) -> Self:
        if self.llm_url and not self.llm_model:
            raise ValueError("LLM_MODEL is required when LLM_URL is set")
        return self


class Settings(DatabaseSettings, EngineSettings):
    secret_key: SecretStr = Field(min_length=32)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "saygist"
    file_directory: Path
    smtp_url: SmtpUrl = Field(repr=False)
    mail_sender: str
    identity_providers: list[IdentityProvider] = []
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"
    token_lifetime_days: PositiveInt = 180

    hourly_codes_per_email: PositiveInt = 6
    hourly_codes_per_client: PositiveInt = 60
    hourly_sign_ins_per_client: PositiveInt = 200
    daily_codes_per_email: PositiveInt = 20
    daily_score_quota: PositiveInt = 200
    daily_transcription_quota: PositiveInt = 200
    daily_goal_quota: PositiveInt = 100
    daily_import_quota: PositiveInt = 100
    daily_recording_quota: PositiveInt = 500
    daily_export_quota: PositiveInt = 10

    session_job_wait_seconds: PositiveFloat = 18
    plan_job_wait_seconds: PositiveFloat = 5
    job_time_limit_seconds: PositiveInt = 600
    job_stale_seconds: PositiveFloat = 30
    sweep_interval_seconds: PositiveFloat = 6 * 3600


SettingsT = TypeVar("SettingsT", bound=EnvironmentSettings)


def load_settings(settings_type: type[SettingsT], **overrides: object) -> SettingsT:
    """Exits with one line that names each missing or invalid variable."""
    try:
        return settings_type(**overrides)  # type: ignore[arg-type]
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, problem['loc'])).upper()} {problem['msg']}".strip()
            for problem in error.errors()
        ]
        raise SystemExit(f"Invalid settings: {'; '.join(problems)}") from None
