import pytest


@pytest.fixture
def run_command(app):
    def invoke_command(*arguments, stdin=None):
        return app.test_cli_runner().invoke(args=["editors", *arguments], input=stdin)

    return invoke_command


def test_create_takes_the_password_as_an_option(run_command, sign_in, password):
    result = run_command("create", "Ada@Example.com", "--password", password)

    assert result.output == "Created editor ada@example.com.\n"
    assert sign_in(password).status_code == 200


def test_create_prompts_for_the_password(run_command, sign_in, password):
    run_command("create", "ada@example.com", stdin=f"{password}\n{password}\n")

    assert sign_in(password).status_code == 200


@pytest.mark.usefixtures("editor")
@pytest.mark.parametrize(
    ("email", "password_length", "expected_error"),
    [
        ("ada@example.com", 10, "Editor ada@example.com already exists."),
        ("grace", 10, "Enter an email address, like name@example.com."),
        ("grace@example.com", 9, "Password: Use at least 10 characters."),
    ],
)
def test_create_refuses_invalid_input(run_command, email, password_length, expected_error):
    result = run_command("create", email, "--password", "x" * password_length)

    assert (result.exit_code, result.output) == (1, f"Error: {expected_error}\n")


def test_delete_revokes_the_tokens_of_the_editor(run_command, token, is_token_accepted):
    result = run_command("delete", "ada@example.com")

    assert result.output == "Deleted editor ada@example.com.\n"
    assert not is_token_accepted(token)


def test_delete_refuses_an_unknown_email(run_command):
    result = run_command("delete", "ada@example.com")

    assert (result.exit_code, result.output) == (
        1,
        "Error: Editor ada@example.com does not exist.\n",
    )
