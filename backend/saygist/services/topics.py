from uuid import UUID

from saygist.database.plan import TopicRow
from saygist.errors import ConflictError
from saygist.services.context import Context
from saygist.services.ownership import delete_row, lock_user


async def delete_topic(context: Context, user_id: UUID, topic_id: UUID) -> None:
    async with context.database.begin() as db:
        user = await lock_user(db, user_id)
        topic = await db.get(TopicRow, topic_id)
        if topic and topic.user_id == user_id and not topic.is_standalone:
            raise ConflictError("This topic is a step of a program. Delete the program instead.")
        await delete_row(db, user, TopicRow, topic_id)
