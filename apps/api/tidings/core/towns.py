from enum import StrEnum


class Town(StrEnum):
    OAK_BLUFFS = "oakBluffs"
    EDGARTOWN = "edgartown"
    VINEYARD_HAVEN = "vineyardHaven"
    WEST_TISBURY = "westTisbury"
    CHILMARK = "chilmark"
    AQUINNAH = "aquinnah"


TOWN_NAMES = {
    Town.OAK_BLUFFS: "Oak Bluffs",
    Town.EDGARTOWN: "Edgartown",
    Town.VINEYARD_HAVEN: "Vineyard Haven",
    Town.WEST_TISBURY: "West Tisbury",
    Town.CHILMARK: "Chilmark",
    Town.AQUINNAH: "Aquinnah",
}

# Villages, former names and abbreviations.
TOWN_ALIASES = {
    Town.OAK_BLUFFS: ["OB", "Cottage City", "East Chop", "Harthaven", "Eastville", "Farm Neck"],
    Town.EDGARTOWN: ["EDG", "Katama", "Chappaquiddick", "Chappy", "Wasque", "Cape Poge"],
    Town.VINEYARD_HAVEN: ["VH", "Tisbury", "West Chop", "Holmes Hole", "Tashmoo", "Five Corners"],
    Town.WEST_TISBURY: ["WT", "W. Tisbury", "North Tisbury", "Lambert’s Cove", "Christiantown"],
    Town.CHILMARK: ["Menemsha", "Beetlebung Corner", "Squibnocket", "Quitsa"],
    Town.AQUINNAH: ["Gay Head", "Lobsterville"],
}
