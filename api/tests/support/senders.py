class RecordingSender:
    """A MailSender and PushSender that keeps its messages, or raises `error` if that is set."""

    def __init__(self):
        self.messages = []
        self.error = None

    def send_mail(self, message):
        if self.error:
            raise self.error
        self.messages.append(message)

    send_push = send_mail
