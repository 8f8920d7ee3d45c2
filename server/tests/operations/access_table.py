"""The status that each kind of caller gets for a valid request to each operation.

"owner" owns the public project, step, photo, report and notification of `create_records`.
"""

CALLERS = ("visitor", "other", "owner", "editor")

STATUSES_BY_OPERATION = {
    # Accounts
    "sendCode": (204, 204, 204, 204),
    "verifyCode": (200, 200, 200, 200),
    "deleteSession": (401, 204, 204, 204),
    "getProfile": (401, 200, 200, 200),
    "updateProfile": (401, 200, 200, 200),
    "deleteAccount": (401, 204, 204, 204),
    "exportDiary": (401, 200, 200, 200),
    # Diary
    "listOwnProjects": (401, 200, 200, 200),
    "createProject": (401, 201, 201, 201),
    "getProject": (200, 200, 200, 200),
    "updateProject": (401, 404, 200, 404),
    "restartProject": (401, 404, 200, 404),
    "deleteProject": (401, 404, 204, 404),
    "listSteps": (200, 200, 200, 200),
    "createStep": (401, 404, 201, 404),
    "updateStep": (401, 404, 200, 404),
    "deleteStep": (401, 404, 200, 404),
    "uploadPhoto": (401, 201, 201, 201),
    "getPhoto": (200, 200, 200, 200),
    # Community
    "getFeed": (200, 200, 200, 200),
    "listSuggestions": (200, 200, 200, 200),
    "getTrends": (200, 200, 200, 200),
    "getUserProfile": (200, 200, 200, 200),
    "listUserProjects": (200, 200, 200, 200),
    "likeProject": (401, 200, 403, 200),
    "unlikeProject": (401, 200, 200, 200),
    "listLikedProjects": (401, 200, 200, 200),
    "blockUser": (401, 204, 204, 204),
    "unblockUser": (401, 204, 204, 204),
    "listBlockedUsers": (401, 200, 200, 200),
    # Moderation
    "createFlag": (401, 201, 403, 201),
    "listFlaggedProjects": (401, 403, 403, 200),
    "dismissFlags": (401, 403, 403, 204),
    "hideProject": (401, 403, 403, 204),
    "unhideProject": (401, 403, 403, 204),
    "listHiddenProjects": (401, 403, 403, 200),
    # Articles
    "listArticles": (200, 200, 200, 200),
    "getArticle": (200, 200, 200, 200),
    "listEditorArticles": (401, 403, 403, 200),
    "createArticle": (401, 403, 403, 201),
    "updateArticle": (401, 403, 403, 200),
    "deleteArticle": (401, 403, 403, 204),
    # Weekly reports
    "listReports": (401, 200, 200, 200),
    "getReport": (401, 404, 200, 404),
    "listNotifications": (401, 200, 200, 200),
    "acknowledgeNotification": (401, 404, 204, 404),
    # Operations
    "getHealth": (200, 200, 200, 200),
}


def get_expected_status(operation, caller):
    return STATUSES_BY_OPERATION[operation.id][CALLERS.index(caller)]


def get_permitted_caller(operation):
    """Return a signed-in caller for whom a valid request to `operation` succeeds."""
    callers = ["owner", "other", "editor"]
    return next(caller for caller in callers if get_expected_status(operation, caller) < 300)
