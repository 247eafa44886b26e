package storage

import (
	"context"
	"errors"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"retie/server/internal/config"
)

// s3Timeout bounds the operations that run under an account lock, which also holds a database connection.
const s3Timeout = 10 * time.Second

type s3Store struct {
	client *s3.Client
	bucket *string
}

func newS3Store(settings config.Storage) Store {
	options := s3.Options{
		Region: settings.S3Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: settings.S3AccessKeyID, SecretAccessKey: settings.S3SecretAccessKey}, nil
		}),
		// Not every S3-compatible service implements the optional checksum headers.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.S3Endpoint != "" {
		options.BaseEndpoint = &settings.S3Endpoint
		options.UsePathStyle = true
	}
	return s3Store{client: s3.New(options), bucket: &settings.S3Bucket}
}

func (s s3Store) Put(ctx context.Context, key string, content io.ReadSeeker) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: s.bucket, Key: &key, Body: content})
	return err
}

func (s s3Store) Open(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, err
	}
	return output.Body, nil
}

func (s s3Store) Exists(ctx context.Context, key string) (bool, error) {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	_, err := s.client.HeadObject(ctx, &s3.HeadObjectInput{Bucket: s.bucket, Key: &key})
	if _, ok := errors.AsType[*types.NotFound](err); ok {
		return false, nil
	}
	return err == nil, err
}

func (s s3Store) Delete(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key})
	return err
}
