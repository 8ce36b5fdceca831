"""The files that let iOS and Android open a share link in the installed app."""

from http import HTTPStatus

from apiflask import APIBlueprint, HTTPError
from flask import Response, jsonify

from tidings.core.settings import get_settings

blueprint = APIBlueprint("applinks", __name__, url_prefix="/.well-known", enable_openapi=False)


@blueprint.get("/apple-app-site-association")
def get_apple_app_site_association() -> Response:
    app_id = get_settings().apple_app_id
    if not app_id:
        raise HTTPError(HTTPStatus.NOT_FOUND, "APPLE_APP_ID is not set.")
    return jsonify(applinks={"details": [{"appIDs": [app_id], "components": [{"/": "/share/*"}]}]})


@blueprint.get("/assetlinks.json")
def get_android_asset_links() -> Response:
    settings = get_settings()
    fingerprints = settings.android_certificate_fingerprints
    if not settings.android_package_name or not fingerprints:
        message = "ANDROID_PACKAGE_NAME or ANDROID_CERTIFICATE_FINGERPRINTS is not set."
        raise HTTPError(HTTPStatus.NOT_FOUND, message)
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": [value.strip() for value in fingerprints.split(",")],
    }
    return jsonify([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}])
