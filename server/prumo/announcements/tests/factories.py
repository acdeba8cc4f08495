from prumo.announcements.models import Announcement
from prumo.core.roles import Role
from prumo.core.tests.factories import MemberFactory, TenantRecordFactory, build_subfactory


class AnnouncementFactory(TenantRecordFactory):
    class Meta:
        model = Announcement

    author = build_subfactory(MemberFactory, role=Role.ADMIN)
    title = "Treinamento de NR-10"
    body = "Sexta-feira, às 8h, na sede."
