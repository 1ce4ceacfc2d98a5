from fairlead.catalog.entries import LICENSES, ROLES
from fairlead.catalog.tag_masks import build_tag_mask


def test_each_role_and_license_has_its_own_bit():
    assert str(build_tag_mask(ROLES, LICENSES)).count("1") == len(ROLES) + len(LICENSES)
