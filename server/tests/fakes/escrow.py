from enum import StrEnum


class EscrowMode(StrEnum):
    SUCCEED = "succeed"
    FAIL = "fail"
    TIMEOUT = "timeout"


class FakeEscrowProvider:
    def __init__(self) -> None:
        self.reset_state()

    def reset_state(self) -> None:
        self.mode = EscrowMode.SUCCEED
