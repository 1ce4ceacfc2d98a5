"""Completed contracts from last season, which give the main seeded users their ratings and levels."""

from dev.seed.contract_steps import SeedContract

PAST_CONTRACTS = {
    "sipho_launch": SeedContract("margaux", "yard", "sipho", "Launch crew lead", -224, -223, 24000),
    "sipho_trials": SeedContract("tom", "halcyon", "sipho", "Sea-trial bosun", -221, -220, 24000),
    "sipho_mooring": SeedContract("hugo", "corvina", "sipho", "Mooring dive", -218, -218, 30000),
    "sipho_toys": SeedContract("ines", "vesper", "sipho", "Watersports set-up", -215, -214, 24000),
    "wes_wash": SeedContract("tom", "halcyon", "wes", "Wash-down dayworker", -213, -212, 14000),
    "sipho_splicing": SeedContract("freya", "tern", "sipho", "Splicing and halyards", -211, -210, 25000),
    "sipho_chain": SeedContract("tom", "halcyon", "sipho", "Anchor chain marking", -207, -206, 24000),
    "sipho_anodes": SeedContract("hugo", "corvina", "sipho", "Anode change", -203, -203, 30000),
    "luca_weekend": SeedContract("tom", "halcyon", "luca", "Weekend chef", -201, -199, 38000),
    "sipho_dives": SeedContract("ines", "vesper", "sipho", "Guest dive guide", -198, -195, 28000),
    "sipho_caulking": SeedContract("margaux", "yard", "sipho", "Deck caulking", -192, -190, 24000),
    "sipho_passage": SeedContract("tom", "halcyon", "sipho", "Passage to Corsica", -187, -185, 25000),
    "noor_turnaround": SeedContract("tom", "halcyon", "noor", "Turnaround stew", -184, -183, 17000),
    "sipho_winches": SeedContract("freya", "tern", "sipho", "Winch service", -182, -181, 25000),
    "sipho_propeller": SeedContract("hugo", "corvina", "sipho", "Propeller clearing", -179, -179, 30000),
    "sipho_beach": SeedContract("ines", "vesper", "sipho", "Beach set-up lead", -176, -175, 25000),
    "sipho_drills": SeedContract("tom", "halcyon", "sipho", "Safety gear check", -172, -171, 25000),
    "sipho_berthing": SeedContract("margaux", "yard", "sipho", "Berth move", -168, -168, 25000),
    "sipho_sails": SeedContract("freya", "tern", "sipho", "Sail change", -165, -164, 25000),
}
