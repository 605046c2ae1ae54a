"""Random sign-in codes."""

import secrets

CODE_LENGTH = 6


def generate_random_code() -> str:
    return str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
