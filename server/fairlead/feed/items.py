"""Loads feed items by id, with a constant number of queries. The caller has checked their visibility."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import any_, exists, func, select

from fairlead.communities.models import Community
from fairlead.communities.schemas import CommunitySummary
from fairlead.core.parameters import IDS, NOW, VIEWER_ID
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.feed.models import Comment, Post, PostLike
from fairlead.feed.schemas import FeedBadge, FeedJob, PostDetail
from fairlead.jobs.detail import build_public_detail
from fairlead.jobs.models import Job
from fairlead.jobs.summaries import build_job_summaries, select_job_rows
from fairlead.moderation.visibility import is_visible_to
from fairlead.profiles.coordinates import Coordinates
from fairlead.profiles.models import Profile
from fairlead.profiles.summaries import build_user_summary, list_summary_columns
from fairlead.rewards.models import UserBadge
from fairlead.rewards.rules import BADGES

# Likes and comments are counted per viewer, so blocks, suspensions and deletions need no counter update.
POSTS_STATEMENT = (
    select(
        Post,
        Community.name.label("community_name"),
        exists().where(PostLike.post_id == Post.id, PostLike.user_id == VIEWER_ID).label("liked"),
        select(func.count())
        .where(PostLike.post_id == Post.id, is_visible_to(PostLike.user_id, VIEWER_ID))
        .label("like_count"),
        select(func.count())
        .where(Comment.post_id == Post.id, is_visible_to(Comment.author_id, VIEWER_ID))
        .label("comment_count"),
        *list_summary_columns(NOW),
    )
    .join_from(Post, Profile, Profile.user_id == Post.author_id)
    .outerjoin_from(Post, Community)
    .where(Post.id == any_(IDS))
)
BADGES_STATEMENT = (
    select(UserBadge.id, UserBadge.code, UserBadge.earned_at, *list_summary_columns(NOW))
    .join_from(UserBadge, Profile, Profile.user_id == UserBadge.user_id)
    .where(UserBadge.id == any_(IDS))
)


async def load_posts(uow: UnitOfWork, post_ids: Sequence[UUID], *, viewer_id: UUID) -> dict[UUID, PostDetail]:
    if not post_ids:
        return {}
    parameters = {"ids": post_ids, "viewer_id": viewer_id, "now": uow.now}
    details = {}
    for row in await uow.session.execute(POSTS_STATEMENT, parameters):
        post = row.Post
        community = (
            CommunitySummary(id=post.community_id, name=row.community_name) if post.community_id else None
        )
        details[post.id] = PostDetail(
            id=post.id,
            author=build_user_summary(row),
            community=community,
            text=post.text,
            photo_url=f"/api/posts/{post.id}/photo" if post.photo_id else None,
            liked=row.liked,
            like_count=row.like_count,
            comment_count=row.comment_count,
            created_at=post.created_at,
        )
    return details


async def load_badges(uow: UnitOfWork, badge_ids: Sequence[UUID]) -> dict[UUID, FeedBadge]:
    if not badge_ids:
        return {}
    rows = await uow.session.execute(BADGES_STATEMENT, {"ids": badge_ids, "now": uow.now})
    return {
        row.id: FeedBadge(
            id=row.id, user=build_user_summary(row), badge=BADGES[row.code], earned_at=row.earned_at
        )
        for row in rows
    }


async def load_jobs(uow: UnitOfWork, job_ids: Sequence[UUID], *, origin: Coordinates) -> dict[UUID, FeedJob]:
    if not job_ids:
        return {}
    rows = (await uow.session.execute(select_job_rows(origin).where(Job.id.in_(job_ids)))).all()
    jobs = {}
    for row, summary in zip(rows, await build_job_summaries(uow, rows), strict=True):
        detail = build_public_detail(row.Job, summary)
        jobs[summary.id] = FeedJob(
            **dict(summary),
            license_tags=detail.license_tags,
            payout_minor=detail.rate_quote.payout_minor,
            day_count=detail.day_count,
            published_at=row.Job.published_at,
        )
    return jobs
