"""The search rules as a full scan in Python, independent of the SQL."""

from math import asin, cos, inf, radians, sin, sqrt

from fairlead.catalog.entries import expand_licenses


def calculate_distance_km(origin, location):
    if location.lat is None:
        return inf
    haversine = (
        sin(radians(location.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(location.lat))
        * sin(radians(location.lng - origin.lng) / 2) ** 2
    )
    return 2 * 6371 * asin(sqrt(haversine))


def list_expected_crew_ids(data_set, filters):
    roles = set(filters.get("roles", []))
    sort_keys = []
    for profile in data_set.profiles.values():
        distance_km = calculate_distance_km(data_set.origin, data_set.locations[profile.home_location_id])
        match_count = len(roles & set(profile.roles))
        if (
            (match_count or not roles)
            and set(filters.get("licenses", [])) <= set(profile.search_licenses)
            and profile.experience_years >= filters.get("minExperience", 0)
            and (profile.verified or not filters.get("verified"))
            and (profile.user_id in data_set.online_ids or not filters.get("online"))
            and distance_km <= filters.get("radiusKm", inf)
        ):
            boosted_km = distance_km - 10 if profile.level >= 3 else distance_km
            sort_keys.append(
                (-match_count, boosted_km, -profile.level, -profile.rating_tenths, profile.user_id)
            )
    return [str(sort_key[-1]) for sort_key in sorted(sort_keys)]


def list_expected_job_ids(data_set, filters, *, viewer_tags):
    tags = filters if "roles" in filters or "licenses" in filters else viewer_tags
    sort_keys = []
    for job in data_set.jobs:
        distance_km = calculate_distance_km(data_set.origin, data_set.locations[job.location_id])
        role_count = len(set(tags.get("roles", [])) & set(job.role_tags))
        license_count = sum(
            bool(expand_licenses([code]) & set(job.license_tags)) for code in tags.get("licenses", [])
        )
        if (
            (role_count or "roles" not in filters)
            and (license_count or "licenses" not in filters)
            and distance_km <= filters.get("radiusKm", inf)
        ):
            employer = data_set.profiles[job.employer_id]
            sort_keys.append(
                (-role_count - license_count, distance_km, -employer.level, -employer.rating_tenths, job.id)
            )
    return [str(sort_key[-1]) for sort_key in sorted(sort_keys)]
