import secrets

# No vowels, and no characters that are easily confused, such as 0 and O.
REFERENCE_ALPHABET = "23456789CDFGHJKMNPQRTVWXY"
RANDOM_CHARACTER_COUNT = 10


def generate_reference() -> str:
    """Return a payment reference of letters and digits, since banks drop other characters."""
    return "FL" + "".join(secrets.choice(REFERENCE_ALPHABET) for _ in range(RANDOM_CHARACTER_COUNT))
