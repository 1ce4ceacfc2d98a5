from datetime import timedelta
from uuid import uuid4

from sqlalchemy import func, select

from dev.seed.context import SeedContext
from fairlead.chat.models import Conversation, Message
from fairlead.chat.participants import has_participants
from fairlead.chat.schemas import MessageInput
from fairlead.chat.service import mark_conversation_read, send_message

HOUR = 60
DAY = 24 * HOUR
UNREAD_AGE = timedelta(hours=1)

# (minutes ago, sender key, recipient key, body), oldest first within each conversation.
MESSAGES = [
    (8 * DAY + 40, "maya", "freya", "Do you know anywhere near Antibes for a medical this month?"),
    (8 * DAY, "freya", "maya", "The port clinic does ENG1s."),
    (
        5 * DAY + 25,
        "luca",
        "maya",
        "If you hear of a boat that needs a relief chef, I’m free from next week.",
    ),
    (5 * DAY, "maya", "luca", "I’ll pass your name on."),
    (2 * DAY, "hugo", "maya", "Thanks Maya, payment is released."),
    (DAY + 20, "sipho", "maya", "We’re alongside again. Long run from Palma."),
    (DAY, "maya", "sipho", "Welcome back to Antibes!"),
    (95, "sipho", "maya", "Morning! Any chance you could help with lines? We move berth today."),
    (89, "maya", "sipho", "Of course. I’m free until two. Where do you want me?"),
    (87, "sipho", "maya", "On the stern. Bring gloves, the ground lines are filthy."),
    (86, "sipho", "maya", "See you at the fuel dock at 10."),
    (DAY + 3 * HOUR, "ines", "maya", "Our tender driver is away for a charter, and Sipho gave me your name."),
    (DAY + 2 * HOUR, "maya", "ines", "Happy to talk. Which dates?"),
    (49, "ines", "maya", "Are you free from the 24th?"),
    (6 * DAY, "tom", "dana", "We’ll need two more on deck for the Caribbean season."),
    (6 * DAY - 90, "dana", "tom", "Noted. I’ll send a shortlist with B1/B2 visas."),
    (3 * DAY, "margaux", "tom", "Your haul-out slot is confirmed. Can you send the docking plan?"),
    (3 * DAY - 35, "tom", "margaux", "On its way this afternoon."),
    (DAY + HOUR, "tom", "callum", "The port generator is running hot. Could you look before we leave?"),
    (DAY, "callum", "tom", "Probably the impeller. I’ll bring a spare."),
    (3 * HOUR, "tom", "teo", "Have you driven a jet tender with guests aboard?"),
    (32, "teo", "tom", "Two seasons on a Williams 505, beach landings included."),
]


async def seed_message(context: SeedContext, sender_key: str, recipient_key: str, body: str) -> None:
    """Send `body` at the seed clock's time, or at that of the last message if it is later."""
    sender_id, recipient_id = context.users[sender_key], context.users[recipient_key]
    async with context.begin_unit_of_work() as uow:
        last_message_at = await uow.session.scalar(
            select(Conversation.last_message_at).where(has_participants(sender_id, recipient_id))
        )
        uow.now = max(uow.now, last_message_at or uow.now)
        details = MessageInput(recipient_id=recipient_id, client_id=str(uuid4()), body=body)
        await send_message(uow, sender_id=sender_id, details=details)


async def mark_older_messages_read(context: SeedContext) -> None:
    async with context.begin_unit_of_work() as uow:
        rows = await uow.session.execute(
            select(Conversation.first_user_id, Conversation.second_user_id, func.max(Message.sequence))
            .join(Message)
            .where(Message.sent_at < uow.now - UNREAD_AGE)
            .group_by(Conversation.id)
        )
        for first_id, second_id, sequence in rows:
            await mark_conversation_read(uow, viewer_id=first_id, peer_id=second_id, sequence=sequence)
            await mark_conversation_read(uow, viewer_id=second_id, peer_id=first_id, sequence=sequence)


async def seed_chat(context: SeedContext) -> None:
    for minutes_ago, sender_key, recipient_key, body in MESSAGES:
        context.set_time_ago(minutes=minutes_ago)
        await seed_message(context, sender_key, recipient_key, body)
    context.set_time_ago()
    await mark_older_messages_read(context)
