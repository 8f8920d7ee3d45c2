import re

from purlbook.dependencies import get_dependencies


def extract_code(mail_text):
    return re.search(r"\d{6}", mail_text)[0]


def get_last_mailed_code():
    return extract_code(get_dependencies().mailer.sent_mails[-1].text)
