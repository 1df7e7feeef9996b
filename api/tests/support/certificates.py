import subprocess


def create_certificate(directory):
    """Write a self-signed certificate for 127.0.0.1, and return its path and that of its key."""
    certificate_path, key_path = directory / "fullchain.pem", directory / "privkey.pem"
    options = "-x509 -nodes -newkey rsa:2048 -subj /CN=test -addext subjectAltName=IP:127.0.0.1"
    subprocess.run(
        ["openssl", "req", *options.split(), "-out", certificate_path, "-keyout", key_path],
        check=True,
        capture_output=True,
    )
    return certificate_path, key_path
