from config.settings.environment import env, get_secure_url

# The dotted path of an SmsSender class.
SMS_SENDER = env.str("SMS_SENDER")

# Maps "<template>.<language>" to the id under which that text is registered with DLT.
SMS_DLT_TEMPLATE_IDS = env.dict("SMS_DLT_TEMPLATE_IDS", default={})
SMS_DLT_ENTITY_ID = env.str("SMS_DLT_ENTITY_ID", default="")

if SMS_SENDER == "tarazu.notifications.kannel.KannelSmsSender":
    KANNEL_URL = get_secure_url("KANNEL_URL")
    KANNEL_USERNAME = env.str("KANNEL_USERNAME")
    KANNEL_PASSWORD = env.str("KANNEL_PASSWORD")
    KANNEL_SENDER_ID = env.str("KANNEL_SENDER_ID")
