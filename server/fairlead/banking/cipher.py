from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from pydantic import SecretStr

from fairlead.providers.bank_details import BankDetails


class BankDetailsCipher:
    """Encrypts with `key`, and decrypts with `key` or any of `fallback_keys`."""

    def __init__(self, key: SecretStr, *fallback_keys: SecretStr) -> None:
        fernets = [Fernet(secret.get_secret_value()) for secret in (key, *fallback_keys)]
        self._primary_fernet = fernets[0]
        self._multi_fernet = MultiFernet(fernets)

    def encrypt_details(self, details: BankDetails) -> bytes:
        return self._multi_fernet.encrypt(details.model_dump_json().encode())

    def decrypt_details(self, ciphertext: bytes) -> BankDetails:
        return BankDetails.model_validate_json(self._multi_fernet.decrypt(ciphertext))

    def uses_primary_key(self, ciphertext: bytes) -> bool:
        try:
            self._primary_fernet.decrypt(ciphertext)
        except InvalidToken:
            return False
        return True

    def rotate_ciphertext(self, ciphertext: bytes) -> bytes:
        """Return `ciphertext` encrypted with the primary key. Raise InvalidToken if no key decrypts it."""
        return self._multi_fernet.rotate(ciphertext)
