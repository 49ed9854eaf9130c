from tarazu.accounts.models import User
from tarazu.accounts.serializers import UserSerializer


def build_data_export(*, user: User) -> dict[str, object]:
    return {"user": UserSerializer(user).data}
