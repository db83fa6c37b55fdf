class RecordingMailer:
    def __init__(self):
        self.sent = []

    async def send(self, mail):
        self.sent.append(mail)
