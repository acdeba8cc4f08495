from django.core.mail import send_mail
from django.utils import translation
from django.utils.translation import gettext as _

from prumo.core.models import User
from prumo.privacy.models import COMPLETION_PERIOD, WITHDRAWAL_PERIOD


def send_request_mail(user: User) -> None:
    days = {"withdrawal_days": WITHDRAWAL_PERIOD.days, "completion_days": COMPLETION_PERIOD.days}
    with translation.override(user.language):
        subject = _("We received your request to delete your Prumo data")
        body = _(
            "Your personal data will be deleted in every company within %(completion_days)s days. "
            "If you change your mind, or did not ask for this, withdraw the request within "
            "%(withdrawal_days)s days, in Profile in the Prumo app."
        )
    send_mail(subject, body % days, from_email=None, recipient_list=[user.email])


def send_completion_mail(*, email: str, language: str) -> None:
    with translation.override(language):
        subject = _("Your Prumo data was deleted")
        body = _(
            "Your account and personal data were deleted. Companies keep the hours and amounts "
            "of your work, without your name. This is our last message to you."
        )
    send_mail(subject, body, from_email=None, recipient_list=[email])
