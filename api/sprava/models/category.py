from enum import StrEnum


class WorkCategory(StrEnum):
    """The category of a service or an order."""

    PHOTO_VIDEO = "photo_video"
    MUSIC = "music"
    HOSTING = "hosting"
    CATERING = "catering"
    DECOR = "decor"
    BEAUTY = "beauty"
    REPAIR = "repair"
    CLEANING = "cleaning"
    MOVING = "moving"
    TUTORING = "tutoring"
    DIGITAL = "digital"
    OTHER = "other"


class EquipmentCategory(StrEnum):
    CAMERA = "camera"
    SOUND = "sound"
    LIGHTING = "lighting"
    PROJECTION = "projection"
    INSTRUMENTS = "instruments"
    TOOLS = "tools"
    POWER = "power"
    FURNITURE = "furniture"
    OUTDOOR = "outdoor"
    TRANSPORT = "transport"
    OTHER = "other"
