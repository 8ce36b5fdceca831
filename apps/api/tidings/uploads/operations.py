"""Stores covers and banners in UPLOAD_DIRECTORY."""

from uuid import uuid4

from flask import Flask
from flask_uploads import UploadSet, configure_uploads
from werkzeug.datastructures import FileStorage

from tidings.core.settings import Settings
from tidings.uploads.images import decode_image, encode_webp
from tidings.uploads.schemas import UploadedImage

image_uploads = UploadSet("images", extensions=["webp"])


def init_uploads(app: Flask, settings: Settings) -> None:
    app.config.update(
        # Flask would resolve a relative directory against the package when it serves a file.
        UPLOADED_IMAGES_DEST=str(settings.upload_directory.resolve()),
        UPLOADED_IMAGES_URL=f"{settings.public_url}/uploads/",
    )
    configure_uploads(app, image_uploads)


def store_image(file: FileStorage) -> UploadedImage:
    image = decode_image(file.stream)
    filename = image_uploads.save(FileStorage(encode_webp(image), filename=f"{uuid4()}.webp"))
    return UploadedImage(url=image_uploads.url(filename), width=image.width, height=image.height)
