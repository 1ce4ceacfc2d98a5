from fairlead.core.schemas import ApiModel, LongText


class ApplicationInput(ApiModel):
    note: LongText = ""
