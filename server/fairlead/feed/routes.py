from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile
from fastapi.responses import FileResponse

from fairlead.auth.dependencies import ViewerDep
from fairlead.core.dependencies import PageRequestDep, UnitOfWorkDep
from fairlead.core.pagination import Page
from fairlead.feed import comments, listings, service
from fairlead.feed.schemas import CommentDetail, CommentInput, FeedPage, PostDetail, PostInput, TextPostInput
from fairlead.files.responses import build_file_response
from fairlead.files.schemas import MAX_UPLOAD_BODY_BYTES

router = APIRouter(tags=["feed"])


class PhotoPostUpload(PostInput):
    file: UploadFile


@router.get("/feed")
async def list_feed(uow: UnitOfWorkDep, viewer: ViewerDep, page: PageRequestDep) -> FeedPage:
    return await listings.list_feed(uow, viewer_id=viewer.id, page=page)


@router.get("/communities/{community_id}/posts")
async def list_community_posts(
    uow: UnitOfWorkDep, viewer: ViewerDep, community_id: UUID, page: PageRequestDep
) -> Page[PostDetail]:
    return await listings.list_community_posts(uow, viewer_id=viewer.id, community_id=community_id, page=page)


@router.post("/posts", status_code=201)
async def create_text_post(uow: UnitOfWorkDep, viewer: ViewerDep, body: TextPostInput) -> PostDetail:
    return await service.create_post(uow, author_id=viewer.id, details=body)


@router.post("/photo-posts", status_code=201, max_body_size=MAX_UPLOAD_BODY_BYTES)
async def create_photo_post(
    uow: UnitOfWorkDep,
    viewer: ViewerDep,
    form: Annotated[PhotoPostUpload, Form(media_type="multipart/form-data")],
) -> PostDetail:
    return await service.create_post(uow, author_id=viewer.id, details=form, photo=await form.file.read())


@router.get("/posts/{post_id}")
async def get_post(uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID) -> PostDetail:
    return await service.get_post(uow, viewer_id=viewer.id, post_id=post_id)


@router.delete("/posts/{post_id}", status_code=204)
async def delete_post(uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID) -> None:
    await service.delete_post(uow, viewer_id=viewer.id, post_id=post_id)


@router.get("/posts/{post_id}/photo", response_class=FileResponse)
async def download_post_photo(uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID) -> FileResponse:
    photo = await service.get_post_photo(uow, viewer_id=viewer.id, post_id=post_id)
    return await build_file_response(uow, photo, cacheable=True)


@router.put("/posts/{post_id}/like", status_code=204)
async def like_post(uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID) -> None:
    await service.set_like(uow, viewer_id=viewer.id, post_id=post_id, liked=True)


@router.delete("/posts/{post_id}/like", status_code=204)
async def unlike_post(uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID) -> None:
    await service.set_like(uow, viewer_id=viewer.id, post_id=post_id, liked=False)


@router.get("/posts/{post_id}/comments")
async def list_comments(
    uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID, page: PageRequestDep
) -> Page[CommentDetail]:
    return await comments.list_comments(uow, viewer_id=viewer.id, post_id=post_id, page=page)


@router.post("/posts/{post_id}/comments", status_code=201)
async def create_comment(
    uow: UnitOfWorkDep, viewer: ViewerDep, post_id: UUID, body: CommentInput
) -> CommentDetail:
    return await comments.create_comment(uow, author_id=viewer.id, post_id=post_id, text=body.text)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(uow: UnitOfWorkDep, viewer: ViewerDep, comment_id: UUID) -> None:
    await comments.delete_comment(uow, viewer_id=viewer.id, comment_id=comment_id)
