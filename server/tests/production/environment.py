import secrets

from cryptography.fernet import Fernet


def create_production_environment(database_url, directory):
    """Return valid variables for `python -m fairlead`, and create its directories in `directory`."""
    (directory / "uploads").mkdir()
    (directory / "admin").mkdir()
    (directory / "admin" / "index.html").touch()
    return {
        "DATABASE_URL": database_url,
        "TOKEN_SECRET": secrets.token_hex(32),
        "UPLOAD_DIRECTORY": str(directory / "uploads"),
        "ADMIN_DIRECTORY": str(directory / "admin"),
        "TERMS_URL": "https://example.com/terms",
        "PRIVACY_URL": "https://example.com/privacy",
        "SUPPORT_EMAIL": "support@example.com",
        "REDIS_URL": "",
        "MAIL_FROM": "codes@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SECURITY": "none",
        "BANK_ACCOUNT_NAME": "Fairlead Client Account",
        "BANK_NAME": "Example Bank",
        "BANK_IBAN": "GB82WEST12345698765432",
        "BANK_BIC": "WESTGB22",
        "BANK_ENCRYPTION_KEY": Fernet.generate_key().decode(),
    }
