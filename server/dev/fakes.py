from sweepline.delivery.senders import Senders


def create_fake_senders() -> Senders:
    return Senders()
